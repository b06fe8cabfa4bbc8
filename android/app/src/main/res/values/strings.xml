<resources>
    <string name="app_name">RoomQuote</string>
</resources>

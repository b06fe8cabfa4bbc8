<resources>
    <string name="app_name">Room Quote</string>
</resources>

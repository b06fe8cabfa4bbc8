<resources>
    <bool name="is_page_light">true</bool>
</resources>

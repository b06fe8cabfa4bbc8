<resources>
    <bool name="is_page_light">false</bool>
</resources>

<resources>
    <string name="app_name">Trachtblick</string>
</resources>

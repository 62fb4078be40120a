<resources>
    <string name="app_name" translatable="false">Trachtblick</string>
    <string name="widget_unit" translatable="false">GTS</string>
    <string name="widget_name">Home apiary</string>
    <string name="widget_description">Today’s GTS and the next bloom at your home apiary</string>
    <string name="widget_set_home">Set home apiary</string>
</resources>

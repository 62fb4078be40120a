<resources>
    <string name="widget_name">Heimatstand</string>
    <string name="widget_description">Die heutige GTS und die nächste Blüte an deinem Heimatstand</string>
    <string name="widget_set_home">Heimatstand festlegen</string>
</resources>

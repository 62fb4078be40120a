<resources>
    <color name="primary">#F6B12B</color>
    <color name="on_primary">#221D14</color>
    <color name="background">#FAF7F1</color>
    <color name="accent_text">#8A5300</color>

    <color name="widget_background">#F6B12B</color>
    <color name="widget_text">#221D14</color>
    <color name="widget_accent">#221D14</color>
</resources>

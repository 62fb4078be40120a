<resources>
    <color name="background">#16130E</color>
    <color name="accent_text">#F6C15C</color>

    <color name="widget_background">#241F17</color>
    <color name="widget_text">#F4EFE4</color>
    <color name="widget_accent">#F6B12B</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="bootsplash_background">@color/default_background</color>

    <!-- The default theme, Light Walnut. -->
    <color name="default_background">#F7F0E5</color>
    <color name="default_text">#33241A</color>
    <color name="default_muted_text">#6B5644</color>
    <color name="default_accent">#9A4A22</color>
    <color name="default_track">#E4D7C3</color>
</resources>

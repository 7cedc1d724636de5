<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- A launcher inflates widgets in a restricted context, which loads system fonts only. -->
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/default_muted_text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:fontFamily">monospace</item>
        <item name="android:letterSpacing">0.14</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/default_text</item>
    </style>

    <style name="WidgetText.Heading" parent="WidgetText.Strong">
        <item name="android:textSize">17sp</item>
    </style>

    <style name="WidgetText.Title" parent="WidgetText.Strong">
        <item name="android:textSize">22sp</item>
    </style>

    <style name="WidgetImage" parent="">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">fitXY</item>
    </style>
</resources>

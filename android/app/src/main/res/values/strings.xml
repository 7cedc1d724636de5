<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Spinery</string>

    <string name="widget_name">Reading now</string>
    <string name="widget_description">Your book, its progress and this week’s minutes.</string>
    <string name="widget_caption">Reading</string>
    <string name="widget_pages">Page %1$d of %2$d</string>
    <string name="widget_week_minutes">%1$d min this week</string>
    <string name="widget_nothing_open_title">Nothing open</string>
    <string name="widget_nothing_open_body">Pick a book from your shelf</string>
    <string name="widget_upgrade_title">Your book, at a glance</string>
    <string name="widget_upgrade_body">Upgrade to Spinery Plus to see your progress and this week’s minutes here.</string>
    <string name="widget_upgrade_body_short">Upgrade to Plus</string>
</resources>

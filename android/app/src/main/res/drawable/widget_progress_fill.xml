<?xml version="1.0" encoding="utf-8"?>
<scale xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/widget_progress_track"
    android:scaleGravity="left"
    android:scaleWidth="100%" />

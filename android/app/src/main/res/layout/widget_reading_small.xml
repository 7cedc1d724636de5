<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageView
        android:id="@+id/widget_background"
        style="@style/WidgetImage"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:src="@drawable/widget_background" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="@dimen/widget_padding">

        <TextView
            android:id="@+id/widget_caption"
            style="@style/WidgetText.Caption"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:text="@string/widget_caption" />

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Heading"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginTop="4dp"
            android:layout_weight="1"
            android:maxLines="2" />

        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="6dp"
            android:layout_marginTop="4dp">

            <ImageView
                android:id="@+id/widget_progress_track"
                style="@style/WidgetImage"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:src="@drawable/widget_progress_track" />

            <ImageView
                android:id="@+id/widget_progress_fill"
                style="@style/WidgetImage"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:src="@drawable/widget_progress_fill" />
        </FrameLayout>

        <TextView
            android:id="@+id/widget_pages"
            style="@style/WidgetText"
            android:layout_width="match_parent"
            android:layout_height="18dp"
            android:layout_marginTop="10dp"
            android:autoSizeMaxTextSize="13sp"
            android:autoSizeMinTextSize="9sp"
            android:autoSizeTextType="uniform" />

        <TextView
            android:id="@+id/widget_minutes"
            style="@style/WidgetText.Strong"
            android:layout_width="match_parent"
            android:layout_height="18dp"
            android:layout_marginTop="2dp"
            android:autoSizeMaxTextSize="13sp"
            android:autoSizeMinTextSize="9sp"
            android:autoSizeTextType="uniform" />
    </LinearLayout>
</FrameLayout>

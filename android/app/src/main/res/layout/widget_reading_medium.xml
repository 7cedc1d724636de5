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
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingHorizontal="@dimen/widget_padding">

        <ImageView
            android:id="@+id/widget_spine"
            style="@style/WidgetImage"
            android:layout_width="24dp"
            android:layout_height="match_parent"
            android:layout_marginVertical="12dp"
            android:scaleType="fitCenter" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginStart="16dp"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/widget_caption"
                style="@style/WidgetText.Caption"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:text="@string/widget_caption" />

            <TextView
                android:id="@+id/widget_title"
                style="@style/WidgetText.Title"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="4dp" />

            <TextView
                android:id="@+id/widget_author"
                style="@style/WidgetText"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="2dp" />

            <FrameLayout
                android:layout_width="match_parent"
                android:layout_height="6dp"
                android:layout_marginTop="12dp">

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

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="18dp"
                android:layout_marginTop="8dp"
                android:baselineAligned="false"
                android:orientation="horizontal">

                <TextView
                    android:id="@+id/widget_pages"
                    style="@style/WidgetText"
                    android:layout_width="0dp"
                    android:layout_height="match_parent"
                    android:layout_weight="1"
                    android:autoSizeMaxTextSize="13sp"
                    android:autoSizeMinTextSize="9sp"
                    android:autoSizeTextType="uniform"
                    android:gravity="center_vertical" />

                <TextView
                    android:id="@+id/widget_minutes"
                    style="@style/WidgetText.Strong"
                    android:layout_width="0dp"
                    android:layout_height="match_parent"
                    android:layout_marginStart="8dp"
                    android:layout_weight="1"
                    android:autoSizeMaxTextSize="13sp"
                    android:autoSizeMinTextSize="9sp"
                    android:autoSizeTextType="uniform"
                    android:gravity="end|center_vertical" />
            </LinearLayout>
        </LinearLayout>
    </LinearLayout>
</FrameLayout>

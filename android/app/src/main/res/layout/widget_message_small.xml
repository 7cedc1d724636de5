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

        <ImageView
            android:id="@+id/widget_app_icon"
            style="@style/WidgetImage"
            android:layout_width="34dp"
            android:layout_height="34dp"
            android:src="@drawable/widget_app_icon"
            android:visibility="gone" />

        <FrameLayout
            android:id="@+id/widget_book_tile"
            android:layout_width="34dp"
            android:layout_height="34dp">

            <ImageView
                android:id="@+id/widget_book_tile_background"
                style="@style/WidgetImage"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:alpha="0.14"
                android:src="@drawable/widget_tile" />

            <ImageView
                android:id="@+id/widget_book_icon"
                style="@style/WidgetImage"
                android:layout_width="18dp"
                android:layout_height="18dp"
                android:layout_gravity="center"
                android:src="@drawable/widget_book_icon" />
        </FrameLayout>

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:gravity="bottom"
            android:orientation="vertical">

            <TextView
                android:id="@+id/widget_title"
                style="@style/WidgetText.Heading"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:maxLines="2"
                android:text="@string/widget_nothing_open_title" />

            <TextView
                android:id="@+id/widget_body"
                style="@style/WidgetText"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="4dp"
                android:lineSpacingExtra="2dp"
                android:maxLines="2"
                android:text="@string/widget_nothing_open_body" />
        </LinearLayout>
    </LinearLayout>
</FrameLayout>

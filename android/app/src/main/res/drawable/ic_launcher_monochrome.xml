<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon/app-icon-foreground.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="21"
        android:translateY="20">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M23.8,34h8.4a1.8,1.8 0 0 1 1.8,1.8v36.4a1.8,1.8 0 0 1 -1.8,1.8h-8.4a1.8,1.8 0 0 1 -1.8,-1.8v-36.4a1.8,1.8 0 0 1 1.8,-1.8zM22,39.25h12v1.5h-12zM22,67.25h12v1.5h-12z" />
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M37.3,27h5.4a1.8,1.8 0 0 1 1.8,1.8v43.4a1.8,1.8 0 0 1 -1.8,1.8h-5.4a1.8,1.8 0 0 1 -1.8,-1.8v-43.4a1.8,1.8 0 0 1 1.8,-1.8zM35.5,32.25h9v1.5h-9zM35.5,67.25h9v1.5h-9z" />
        <group
            android:pivotX="54"
            android:pivotY="52"
            android:rotation="8"
            android:translateX="0.6"
            android:translateY="-10">
            <path
                android:fillColor="#000000"
                android:fillType="evenOdd"
                android:pathData="M49.8,31h8.4a1.8,1.8 0 0 1 1.8,1.8v39.4a1.8,1.8 0 0 1 -1.8,1.8h-8.4a1.8,1.8 0 0 1 -1.8,-1.8v-39.4a1.8,1.8 0 0 1 1.8,-1.8zM48,36.25h12v1.5h-12zM48,67.25h12v1.5h-12z" />
        </group>
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M67.8,39h8.4a1.8,1.8 0 0 1 1.8,1.8v31.4a1.8,1.8 0 0 1 -1.8,1.8h-8.4a1.8,1.8 0 0 1 -1.8,-1.8v-31.4a1.8,1.8 0 0 1 1.8,-1.8zM66,44.25h12v1.5h-12zM66,67.25h12v1.5h-12z" />
        <path
            android:fillColor="#000000"
            android:pathData="M19.5,75.5h61a2.5,2.5 0 0 1 2.5,2.5a2.5,2.5 0 0 1 -2.5,2.5h-61a2.5,2.5 0 0 1 -2.5,-2.5a2.5,2.5 0 0 1 2.5,-2.5z" />
    </group>
</vector>

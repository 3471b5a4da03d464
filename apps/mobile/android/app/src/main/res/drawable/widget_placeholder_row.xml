<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="34dp"
        android:height="34dp"
        android:gravity="start|center_vertical">
        <shape android:shape="oval">
            <solid android:color="@color/widget_placeholder" />
        </shape>
    </item>
    <item
        android:height="10dp"
        android:end="12dp"
        android:gravity="fill_horizontal|center_vertical"
        android:start="44dp">
        <shape>
            <solid android:color="@color/widget_placeholder" />
            <corners android:radius="5dp" />
        </shape>
    </item>
</layer-list>

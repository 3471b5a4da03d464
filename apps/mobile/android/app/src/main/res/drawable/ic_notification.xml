<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, cropped for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="74"
    android:viewportHeight="74">
    <group
        android:translateX="-12"
        android:translateY="-14">
        <path
            android:fillAlpha="0.5"
            android:fillColor="#FFFFFF"
            android:pathData="M19.83 38.75 35.02 26C40.37 21.52 48.17 21.88 53.09 26.62C52.91 26.67 52.73 26.74 52.55 26.8L33.91 33.58C25.77 36.55 21.57 45.55 24.54 53.69L32.06 74.36L18.16 57.8C13.36 52.08 14.11 43.55 19.83 38.75Z" />
        <path
            android:fillAlpha="0.76"
            android:fillColor="#FFFFFF"
            android:pathData="M34.65 35.62 53.29 28.84C59.85 26.45 67.05 29.45 70.05 35.59C69.86 35.58 69.67 35.58 69.48 35.58H49.65C40.98 35.58 33.96 42.6 33.96 51.26V73.26L26.57 52.95C24.01 45.93 27.63 38.17 34.65 35.62Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M49.65 37.74H69.48C76.95 37.74 83 43.8 83 51.26V57.57C83 65.04 76.95 71.09 69.48 71.09H50.1Q47.84 71.09 46.22 72.45L39.01 78.31Q37.58 79.43 36.86 79.08Q36.13 78.72 36.13 76.86V51.26C36.13 43.8 42.18 37.74 49.65 37.74ZM48.75 47.39C47.6 47.39 46.67 48.32 46.67 49.46C46.67 50.61 47.6 51.53 48.75 51.53H70.38C71.53 51.53 72.45 50.61 72.45 49.46C72.45 48.32 71.53 47.39 70.38 47.39ZM48.75 57.3C47.6 57.3 46.67 58.23 46.67 59.38C46.67 60.52 47.6 61.45 48.75 61.45H62.27C63.41 61.45 64.34 60.52 64.34 59.38C64.34 58.23 63.41 57.3 62.27 57.3Z" />
    </group>
</vector>

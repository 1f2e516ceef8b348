<?xml version="1.0" encoding="utf-8"?>
<!-- Derived from assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="31.6" android:translateY="18.3">
    <group>
      <clip-path android:pathData="M17 12H47C44 20 44 26 48 36C54 52 46 66 32 66C18 66 10 52 16 36C20 26 20 20 17 12Z" />
      <path
        android:pathData="M0 24H64V96H0ZM32 59C25 55 23.5 47 26 40Q28.5 37 31.3 36.4Q31.8 33.2 34.7 31.8L35.4 33.1Q33.2 34.2 32.8 36.4Q35.5 37 38 40C40.5 47 39 55 32 59Z"
        android:fillColor="#000000"
        android:fillType="evenOdd" />
      <path
        android:pathData="M24.5 43.7L32 48.5L39.5 43.7M25 49.9L32 54L39 49.9"
        android:strokeColor="#000000"
        android:strokeWidth="1.4" />
    </group>
    <path
      android:pathData="M17 12H47C44 20 44 26 48 36C54 52 46 66 32 66C18 66 10 52 16 36C20 26 20 20 17 12ZM32 66V86M16 87H48"
      android:strokeColor="#000000"
      android:strokeWidth="3.2"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>

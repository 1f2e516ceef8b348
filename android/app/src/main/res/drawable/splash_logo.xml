<?xml version="1.0" encoding="utf-8"?>
<!-- Derived from assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="31.6" android:translateY="18.3">
    <group>
      <clip-path android:pathData="M17 12H47C44 20 44 26 48 36C54 52 46 66 32 66C18 66 10 52 16 36C20 26 20 20 17 12Z" />
      <path
        android:pathData="M0 0H64V96H0Z"
        android:fillColor="#FFF6E0" />
      <path
        android:pathData="M0 24H64V96H0Z"
        android:fillColor="#F8A600" />
      <path
        android:pathData="M32 59C25 55 23.5 47 26 40H38C40.5 47 39 55 32 59Z"
        android:fillColor="#15110C" />
      <path
        android:pathData="M32 35V40M25 44L32 48.5L39 44M26 50.5L32 54L38 50.5"
        android:strokeColor="#F8A600"
        android:strokeWidth="1.4" />
      <path
        android:pathData="M26 40Q32 34 38 40ZM32 38Q32 34 35 32.5"
        android:fillColor="#15110C"
        android:strokeColor="#15110C"
        android:strokeWidth="1.4"
        android:strokeLineCap="round" />
    </group>
    <path
      android:pathData="M17 12H47C44 20 44 26 48 36C54 52 46 66 32 66C18 66 10 52 16 36C20 26 20 20 17 12ZM32 66V86M16 87H48"
      android:strokeColor="@color/on_surface"
      android:strokeWidth="3.2"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>

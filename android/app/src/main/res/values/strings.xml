<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Hopshelf</string>
  <!-- expo-system-ui forces the light theme unless this value overrides its default. -->
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#FBF6EC</color>
  <color name="on_surface">#221A10</color>
  <color name="primary">#96490A</color>
  <color name="launcher_background">#15110C</color>
</resources>

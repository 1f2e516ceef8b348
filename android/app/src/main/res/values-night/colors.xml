<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#15110C</color>
  <color name="on_surface">#F2E8D8</color>
  <color name="primary">#FFBC63</color>
</resources>

<resources>
    <color name="app_background">#0A1217</color>
    <color name="app_primary">#62CDDB</color>
</resources>

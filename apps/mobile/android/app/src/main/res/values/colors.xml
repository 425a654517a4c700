<resources>
    <color name="app_accent">#FFB020</color>
    <color name="app_background">#F3F5F7</color>
    <color name="app_primary">#0B5563</color>
</resources>

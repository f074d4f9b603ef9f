<resources>
    <color name="accent">#2346E6</color>
    <color name="icon_background">#2346E6</color>
    <color name="launch_background">#14161C</color>
    <color name="page_background">#F4F5F7</color>
</resources>

<resources>
    <color name="accent">#8AA2FF</color>
    <color name="page_background">#0B0C10</color>
</resources>

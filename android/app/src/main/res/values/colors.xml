<resources>
    <color name="brand">#4F54B4</color>
    <color name="accent">#4F54B4</color>
    <color name="page">#FBF9FF</color>
    <color name="on_page">#1F2044</color>
    <color name="white">#FFFFFF</color>
    <color name="warning_fill">#F2B34B</color>
    <color name="warning_container">#FFEBC7</color>
    <color name="on_warning_container">#6B4600</color>
    <color name="break_primary">#1F7A70</color>
    <color name="on_break_container">#0E4F48</color>
    <color name="on_bedtime_container">#D5D6F5</color>
</resources>

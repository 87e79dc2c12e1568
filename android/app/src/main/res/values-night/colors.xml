<resources>
    <color name="accent">#BFC1FF</color>
    <color name="page">#1B1B1F</color>
</resources>

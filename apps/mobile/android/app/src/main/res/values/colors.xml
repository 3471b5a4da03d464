<resources>
    <color name="brand">#00A884</color>
    <color name="screen_background">#FFFFFF</color>
</resources>

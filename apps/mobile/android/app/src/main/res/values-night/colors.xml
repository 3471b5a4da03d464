<resources>
    <color name="screen_background">#111B21</color>
</resources>

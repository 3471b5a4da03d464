<resources>
    <color name="widget_background">#202C33</color>
    <color name="widget_placeholder">#2A3942</color>
</resources>

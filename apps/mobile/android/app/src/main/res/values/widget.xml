<resources>
    <string name="widget_small_label">Unread count</string>
    <string name="widget_small_description">See how many chats are waiting</string>
    <string name="widget_medium_label">Latest unread</string>
    <string name="widget_medium_description">Open your latest unread chats</string>
    <string name="widget_large_label">Unread chats</string>
    <string name="widget_large_description">See up to five unread chats from all your networks</string>
    <string name="widget_loading">Loading your chats</string>

    <color name="widget_background">#FFFFFF</color>
    <color name="widget_placeholder">#F0F2F5</color>
</resources>

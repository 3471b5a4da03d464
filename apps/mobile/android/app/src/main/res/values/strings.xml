<resources>
    <string name="app_name">Sheaf</string>
    <string name="background_channel">Background connection</string>
    <string name="sync_service_title">Listening for messages</string>
    <string name="task_service_title">Updating your chats</string>
</resources>

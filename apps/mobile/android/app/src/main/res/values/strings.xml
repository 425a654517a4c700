<resources>
    <string name="app_name" translatable="false">Fuel Fleet</string>
    <string name="channel_alert">Alerts</string>
    <string name="channel_chat">Messages</string>
    <string name="channel_doc_expiry">Document reminders</string>
    <string name="channel_request">Schedule requests</string>
    <string name="channel_load">Rejected loads</string>
    <string name="channel_statement">Pay statements</string>
    <string name="channel_schedule">Schedule changes</string>
</resources>

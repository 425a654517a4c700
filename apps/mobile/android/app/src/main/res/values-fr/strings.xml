<resources>
    <string name="channel_alert">Alertes</string>
    <string name="channel_chat">Messages</string>
    <string name="channel_doc_expiry">Rappels de documents</string>
    <string name="channel_request">Demandes d’horaire</string>
    <string name="channel_load">Voyages refusés</string>
    <string name="channel_statement">Relevés de paie</string>
    <string name="channel_schedule">Changements d’horaire</string>
</resources>

<resources>
    <string name="app_name">Geofence Entry Alert</string>
    <string name="alert_service_channel">Waiting for alerts</string>
</resources>

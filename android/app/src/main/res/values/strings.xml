<resources>
    <string name="app_name">Landfall</string>

    <string name="widget_description">Your day count, your next milestone and a one-tap SOS.</string>
    <string name="widget_setup_prompt">Set up Landfall</string>
    <string name="widget_update_prompt">Open Landfall to update</string>
    <string name="widget_sos">SOS</string>
    <string name="widget_sos_description">SOS. Get help with a craving.</string>

    <!-- Shown only in the widget picker. -->
    <string name="widget_preview_label">Days off nicotine</string>
    <string name="widget_preview_title">Day 12</string>
    <string name="widget_preview_milestone_name">2 weeks</string>
    <string name="widget_preview_milestone_countdown">in 2 days</string>
</resources>

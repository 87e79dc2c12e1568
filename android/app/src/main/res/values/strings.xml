<resources>
    <string name="app_name">Lullwing</string>
    <string name="service_channel_name">Lullwing is keeping time</string>
    <string name="transition_channel_name">Breaks and bedtime</string>
</resources>

<resources>
    <string name="app_name">Lullwing</string>
</resources>

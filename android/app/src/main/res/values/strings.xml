<resources>
    <string name="app_name">Ashinami</string>
</resources>

<resources>
    <string name="app_name">Kettlehour</string>
</resources>

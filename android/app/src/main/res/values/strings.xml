<resources>
    <string name="app_name">Landfall</string>
</resources>

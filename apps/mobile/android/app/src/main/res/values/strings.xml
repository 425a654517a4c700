<resources>
    <string name="app_name">Fuel Fleet</string>
</resources>

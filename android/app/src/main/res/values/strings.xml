<resources>
    <string name="app_name">Earthshine</string>
</resources>

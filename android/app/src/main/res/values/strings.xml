<resources>
    <string name="app_name">Yamabiko Log</string>
</resources>

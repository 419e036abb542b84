<resources>
    <string name="app_name">Rondel</string>
</resources>

<resources>
    <string name="app_name" translatable="false">Vereda</string>
</resources>

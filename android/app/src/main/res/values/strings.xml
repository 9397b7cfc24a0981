<resources>
    <string name="app_name">Xəzri</string>
</resources>

<resources>
    <string name="app_name">Khazri</string>
</resources>

<resources>
    <string name="app_name">Spinery</string>
</resources>

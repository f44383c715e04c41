<resources>
    <string name="app_name">Samesky</string>
</resources>

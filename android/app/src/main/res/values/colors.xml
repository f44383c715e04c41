<resources>
    <color name="app_background">#080c2a</color>
    <color name="app_primary">#6b98ff</color>
</resources>

<resources>
  <string name="app_name">Becoming</string>
</resources>
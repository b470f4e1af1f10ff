<resources>
  <string name="app_name">Lead Capture</string>
</resources>
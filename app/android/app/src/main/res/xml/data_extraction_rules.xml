<!-- From Android 12, allowBackup="false" no longer stops a transfer to a new phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="database"/>
    <exclude domain="file"/>
    <exclude domain="sharedpref"/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="database"/>
    <exclude domain="file"/>
    <exclude domain="sharedpref"/>
  </device-transfer>
</data-extraction-rules>

<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" alone still lets tokens and cases be copied to a new phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
    </device-transfer>
</data-extraction-rules>

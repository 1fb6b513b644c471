<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Nothing is uploaded to the user's Google backup. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- A direct transfer to a new phone carries the records (database) with their photos (file). -->
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>

<!-- The rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <include domain="database" path="yamabiko.sqlite" />
    <include domain="database" path="yamabiko.sqlite-wal" />
    <include domain="database" path="AsyncStorage" />
    <include domain="database" path="AsyncStorage-wal" />
</full-backup-content>

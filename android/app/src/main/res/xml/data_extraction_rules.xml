<!-- Only the log and the settings are copied. The sign-in token, under async-storage/, is not. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="yamabiko.sqlite" />
        <include domain="database" path="yamabiko.sqlite-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="yamabiko.sqlite" />
        <include domain="database" path="yamabiko.sqlite-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </device-transfer>
</data-extraction-rules>

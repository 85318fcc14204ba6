<resources>
    <color name="brand">#1F4788</color>
    <!-- Text selection handles, which must show in both themes. -->
    <color name="accent">#5B84CF</color>
</resources>

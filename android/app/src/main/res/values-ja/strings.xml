<resources>
    <string name="app_name">やまびこログ</string>
</resources>

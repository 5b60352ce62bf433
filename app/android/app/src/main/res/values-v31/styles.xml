<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/hero</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/emblem</item>
    </style>
</resources>

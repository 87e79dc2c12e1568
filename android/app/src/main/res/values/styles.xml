<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
        <item name="dialogCornerRadius">28dp</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/brand</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

    <style name="OverlayTheme" parent="android:Theme.Material.Light.NoActionBar" />

    <style name="OverlayAnimation" parent="">
        <item name="android:windowEnterAnimation">@anim/overlay_fade_in</item>
        <item name="android:windowExitAnimation">@anim/overlay_fade_out</item>
    </style>
</resources>

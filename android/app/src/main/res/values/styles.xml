<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="colorPrimary">@color/background</item>
        <item name="dialogCornerRadius">20dp</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:colorBackgroundFloating">@color/surface</item>
        <item name="android:datePickerStyle">@style/DatePicker</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:timePickerStyle">@style/TimePicker</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <!-- Android 12 and later show the splash screen attributes instead of windowBackground. -->
    <style name="AppTheme.Launch">
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <style name="DatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/surface_raised</item>
    </style>

    <style name="TimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/surface_raised</item>
        <item name="android:numbersBackgroundColor">@color/surface_raised</item>
    </style>
</resources>

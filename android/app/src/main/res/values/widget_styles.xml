<!-- Launchers cannot load an app's fonts, so the widget uses the system font. -->
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="WidgetRoot" parent="">
        <item name="android:clipToOutline" tools:targetApi="31">true</item>
        <item name="android:paddingBottom">12dp</item>
        <item name="android:paddingLeft">16dp</item>
        <item name="android:paddingRight">16dp</item>
        <item name="android:paddingTop">12dp</item>
    </style>

    <!-- Screen readers announce the root's content description instead of each text. -->
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Secondary">
        <item name="android:textColor">@color/text_on_gradient</item>
    </style>

    <style name="WidgetText.Secondary.Label">
        <item name="android:letterSpacing">0.1</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textSize">11sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Title" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">44sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">none</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:textSize">26sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Title.Prompt" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">20sp</item>
        <item name="android:maxLines">3</item>
        <item name="android:textSize">18sp</item>
    </style>

    <style name="WidgetProgress" parent="android:Widget.ProgressBar.Horizontal">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:progressDrawable">@drawable/widget_progress</item>
    </style>
</resources>

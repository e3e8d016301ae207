<!-- The insets draw a 40 dp pill inside the 48 dp touch target. -->
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/widget_sos_ripple">
    <item android:bottom="4dp" android:top="4dp">
        <shape>
            <corners android:radius="20dp" />
            <solid android:color="@color/widget_sos" />
        </shape>
    </item>
</ripple>

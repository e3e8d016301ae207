<!-- The insets draw a 40 dp pill inside the 48 dp touch target. -->
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/widget_sos_ripple">
    <item android:bottom="4dp" android:top="4dp">
        <shape>
            <corners android:radius="20dp" />
            <gradient
                android:angle="315"
                android:endColor="@color/sos_end"
                android:startColor="@color/sos_start" />
        </shape>
    </item>
</ripple>

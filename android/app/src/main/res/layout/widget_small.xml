<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_small"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Title"
            android:layout_width="match_parent"
            android:layout_height="38dp"
            android:gravity="bottom" />

        <TextView
            android:id="@+id/widget_subtitle"
            style="@style/WidgetText.Secondary"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:maxLines="2" />

        <ProgressBar
            android:id="@+id/widget_progress"
            style="@style/WidgetProgress"
            android:layout_width="match_parent"
            android:layout_height="6dp"
            android:layout_marginTop="6dp" />
    </LinearLayout>

    <include layout="@layout/widget_sos_button" />
</LinearLayout>

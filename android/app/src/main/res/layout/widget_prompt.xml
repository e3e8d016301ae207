<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_small"
    android:orientation="vertical">

    <TextView
        android:id="@+id/widget_prompt"
        style="@style/WidgetText.Title.Prompt"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="4dp"
        android:layout_weight="1"
        android:text="@string/app_name" />

    <include layout="@layout/widget_sos_button" />
</LinearLayout>

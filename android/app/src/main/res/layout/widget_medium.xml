<!-- The widget picker shows this layout with its default text and progress. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_medium">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:paddingTop="4dp">

        <TextView
            android:id="@+id/widget_label"
            style="@style/WidgetText.Secondary.Label"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginEnd="76dp"
            android:text="@string/widget_preview_label" />

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Title"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginEnd="76dp"
            android:layout_weight="1"
            android:text="@string/widget_preview_title" />

        <!-- The end margin is the part of the background that is too bright for text. -->
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginEnd="108dp"
            android:orientation="vertical">

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:orientation="horizontal">

                <TextView
                    android:id="@+id/widget_milestone_name"
                    style="@style/WidgetText"
                    android:layout_width="wrap_content"
                    android:layout_height="wrap_content"
                    android:layout_marginEnd="4dp"
                    android:text="@string/widget_preview_milestone_name"
                    android:textStyle="bold" />

                <TextView
                    android:id="@+id/widget_milestone_countdown"
                    style="@style/WidgetText.Secondary"
                    android:layout_width="wrap_content"
                    android:layout_height="wrap_content"
                    android:text="@string/widget_preview_milestone_countdown" />
            </LinearLayout>

            <TextView
                android:id="@+id/widget_dose"
                style="@style/WidgetText"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:textColor="@color/primary"
                android:textStyle="bold"
                android:visibility="gone" />

            <ProgressBar
                android:id="@+id/widget_progress"
                style="@style/WidgetProgress"
                android:layout_width="match_parent"
                android:layout_height="6dp"
                android:layout_marginBottom="4dp"
                android:layout_marginTop="6dp"
                android:progress="86" />
        </LinearLayout>
    </LinearLayout>

    <!-- Outside the text column, so that a short widget cannot clip it. -->
    <include
        layout="@layout/widget_sos_button"
        android:layout_width="wrap_content"
        android:layout_height="48dp"
        android:layout_gravity="top|end" />
</FrameLayout>

<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="315"
        android:centerColor="@color/widget_gradient_center"
        android:endColor="@color/widget_gradient_end"
        android:startColor="@color/widget_gradient_start" />
</shape>

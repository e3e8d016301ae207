<!-- The scene keeps its size, so that its bright corner stays clear of the text in any widget. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/widget_background" />
    <item>
        <bitmap android:gravity="bottom|right" android:src="@drawable/widget_scene_small" />
    </item>
</layer-list>

<resources>
    <!-- A widget cannot clip its background image before Android 12. -->
    <dimen name="widget_corner_radius">0dp</dimen>
</resources>

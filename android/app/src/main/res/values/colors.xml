<resources>
    <!-- The same values as in src/shared/theme/colors.js. -->
    <color name="background">#090C20</color>
    <color name="surface">#141936</color>
    <color name="surface_raised">#1E2449</color>
    <color name="primary">#5EEAD4</color>
    <color name="sos_start">#FF9A76</color>
    <color name="sos_end">#FF6B81</color>
    <color name="text">#F4F6FF</color>
    <color name="text_on_gradient">#D9D2FF</color>
    <color name="text_on_sos">#2A0B12</color>

    <color name="widget_night">#13174A</color>
    <color name="widget_sos_ripple">#402A0B12</color>
    <color name="widget_track">#29FFFFFF</color>
</resources>

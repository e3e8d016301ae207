<resources>
    <!-- The same values as in src/shared/theme/colors.js. -->
    <color name="background">#090C20</color>
    <color name="surface">#141936</color>
    <color name="surface_raised">#1E2449</color>
    <color name="primary">#5EEAD4</color>
</resources>

<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="band">#03444a</color>
    <color name="on_band">#ffffff</color>
    <color name="on_band_secondary">#cddadb</color>
    <color name="accent">#0d8f96</color>
    <color name="accent_soft">#9ad3da</color>
</resources>

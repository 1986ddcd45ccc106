<resources>
    <color name="brand">#17402F</color>
    <color name="primary">#1D6244</color>
</resources>

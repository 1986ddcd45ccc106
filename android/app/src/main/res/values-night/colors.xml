<resources>
    <color name="primary">#86D2A6</color>
</resources>

<resources>
    <color name="brand">#B20000</color>
    <color name="accent">#B20000</color>
    <color name="surface">#FFFFFF</color>
</resources>

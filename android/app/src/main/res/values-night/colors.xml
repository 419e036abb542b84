<resources>
    <color name="accent">#FCA5A5</color>
    <color name="surface">#1A222D</color>
</resources>

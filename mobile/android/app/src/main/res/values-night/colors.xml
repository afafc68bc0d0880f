<resources>
    <color name="canvas">#0f0f0f</color>
    <color name="highlight">#4db6ff</color>
</resources>

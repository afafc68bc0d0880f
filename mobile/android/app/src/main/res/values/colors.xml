<resources>
    <color name="brand">#6200ee</color>
    <color name="canvas">#f8f8f8</color>
    <color name="highlight">#005cc4</color>
</resources>

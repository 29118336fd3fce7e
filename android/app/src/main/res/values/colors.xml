<resources>
    <color name="accent">#F5904A</color>
    <color name="bootsplash_background">#0c1428</color>
</resources>

<resources>
    <color name="background">#0b1020</color>
</resources>

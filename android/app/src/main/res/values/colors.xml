<resources>
    <color name="primary">#2563eb</color>
    <color name="background">#f8fafc</color>
</resources>

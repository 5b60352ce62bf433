<resources>
    <color name="hero">#1E3A8A</color>
    <color name="page">#F8FAFC</color>
    <color name="accent">#2563EB</color>
</resources>

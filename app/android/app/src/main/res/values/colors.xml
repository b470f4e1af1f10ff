<resources>
  <color name="brand">#6D29D9</color>
  <color name="accent">#6D29D9</color>
  <color name="page">#F9F7FC</color>
</resources>

<resources>
  <color name="accent">#B794F6</color>
  <color name="page">#0E0B15</color>
</resources>

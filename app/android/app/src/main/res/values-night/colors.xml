<resources>
  <color name="accent">#C4B5FD</color>
  <color name="page">#0E0B15</color>
</resources>

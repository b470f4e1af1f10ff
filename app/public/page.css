html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#f9f7fc, #0e0b15);
}

#root {
  display: flex;
}

#root > p {
  margin: auto;
  font-family: system-ui, sans-serif;
}

/*
 * The navigator takes a covered screen out of the layout. Its list would then measure every row as
 * empty, and be back at the top when the user returns.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

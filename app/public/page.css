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

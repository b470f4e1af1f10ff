<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#6D29D9" />
    <title>Lead Capture</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="/page.css" />
    <script src="/recover.js"></script>
    <script id="reader-files" type="application/json"></script>
  </head>
  <body>
    <noscript>Lead Capture needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

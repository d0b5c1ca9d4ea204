<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1b1b33" />
    <title>Truck Inspection Hours</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <script src="/early.js" async></script>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; overscroll-behavior: none; background: #1b1b33; }
      #root { display: flex; }
      /* The navigator gives a covered screen no size, so a list there would draw every row and lose its place. */
      #root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; content-visibility: hidden; }
      #launch { margin: auto; text-align: center; color: #fff; font: 1.0625rem/1.6 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <p id="launch"><b>Truck Inspection Hours</b><br />Opening…</p>
    </div>
  </body>
</html>

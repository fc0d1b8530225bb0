<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Pathlamp</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #16213e;
      }
      #root {
        display: flex;
      }
      noscript {
        color: white;
      }
    </style>
  </head>
  <body>
    <noscript></noscript>
    <div id="root"></div>
  </body>
</html>

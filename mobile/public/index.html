<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ECEEFE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F1226" media="(prefers-color-scheme: dark)" />
    <title>Ripieno</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <script src="/registerServiceWorker.js" type="module"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eceefe;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1226;
          color: #f1f5f9;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Ripieno needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

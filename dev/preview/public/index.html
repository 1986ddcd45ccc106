<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vereda</title>
    <link rel="icon" href="/app-assets/icon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
    <script type="module" src="/loadPreview.js"></script>
  </head>
  <body>
    <div id="app"><p id="preview-status">Bundling the app…</p></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator" aria-hidden="true"></div>
    <div class="lock-screen">Screen locked</div>
  </body>
</html>

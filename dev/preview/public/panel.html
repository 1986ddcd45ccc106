<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vereda preview</title>
    <link rel="icon" href="/app-assets/icon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <iframe id="phone" title="Vereda on a phone" src="/"></iframe>
    <aside aria-label="Device panel">
      <header>
        <img src="/app-assets/icon.svg" alt="" />
        <div>
          <h1>Vereda preview</h1>
          <p>The phone app on a simulated device</p>
        </div>
        <a id="console-link" target="_blank">Web console</a>
      </header>
      <form id="settings"></form>
      <footer>
        <button id="force-quit">Force quit and reopen</button>
        <button id="erase">Erase device</button>
      </footer>
    </aside>
  </body>
</html>

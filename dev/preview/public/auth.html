<!DOCTYPE html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Vereda</title>
  <link rel="icon" href="/app-assets/icon.svg" />
  <p>Returning to Vereda. You can close this window.</p>
  <script type="module">
    import { readSettings, updateSettings } from './deviceSettings.js';

    const DELIVERY_TIMEOUT_MS = 2000;

    // This page stands in for the deep link. With no app running to take the
    // link, it launches one.
    updateSettings({ pendingLink: location.href });
    window.close();
    setTimeout(() => {
      if (readSettings().pendingLink) {
        location.replace('/');
      }
    }, DELIVERY_TIMEOUT_MS);
  </script>
</html>

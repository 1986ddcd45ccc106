const PANEL_MIN_WIDTH = 800;

const showBundleError = async bundleUrl => {
  const { message } = await (await fetch(bundleUrl)).json();
  document.getElementById('preview-status').textContent = message;
};

const loadApp = async () => {
  const { serverUrl, bundleUrl } = await (await fetch('/config.json')).json();
  // Native text is measured with its font from the first frame on.
  await Promise.all([...document.fonts].map(font => font.load()));
  document.getElementById('app').dataset.serverUrl = serverUrl;
  document.body.append(
    Object.assign(document.createElement('script'), {
      src: bundleUrl,
      onerror: () => showBundleError(bundleUrl),
    }),
  );
};

if (window === window.top && window.innerWidth >= PANEL_MIN_WIDTH) {
  window.location.replace('/panel');
} else {
  loadApp();
}

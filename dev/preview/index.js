import { createRoot } from 'react-dom/client';

import App from '../../App';
import { getAppInstance } from '../../src/Context/appInstance';
import { createBrowserDevice } from '../fakes/browser/createBrowserDevice';
import { generateSignal, SAMPLE_RATE } from '../fakes/generatedAudio';
import { applyFontScale } from './applyFontScale';
import { connectDeviceSettings } from './connectDeviceSettings';
import { readSettings, updateSettings } from './public/deviceSettings';

const container = document.getElementById('app');
const device = createBrowserDevice({
  config: {
    defaultServerUrl: container.dataset.serverUrl,
    redirectUri: `${window.location.origin}/auth`,
  },
  usesBrowserInput: () => readSettings().usesBrowserInput,
});
let root = null;
let services = null;

const quitApp = () => {
  device.forceQuit();
  root?.unmount();
  root = null;
};

const launchApp = () => {
  quitApp();
  root = createRoot(container);
  services = device.startProcess();
  root.render(<App services={services} />);
};

/** Runs `task` on the running app's controllers and store. */
const run = task => task({ ...getAppInstance(services), ...window.preview });

/** Runs `task` on the app's logic without its UI, then launches the app. */
const runHeadless = async task => {
  quitApp();
  services = device.startProcess();
  await getAppInstance(services).controllers.launch.start();
  const result = await run(task);
  launchApp();
  return result;
};

const emitAudio = durationS => {
  for (let index = 0; index < durationS; index++) {
    device.microphone.emitSamples(
      generateSignal(index * SAMPLE_RATE, SAMPLE_RATE),
    );
  }
};

// Tabs share the device's storage, so only the newest one may run the app.
const quitWhenAnotherTabOpens = () =>
  navigator.locks
    .request('device', { steal: true }, () => new Promise(() => {}))
    .catch(() => {
      quitApp();
      container.innerHTML =
        '<p id="preview-status">The preview is open in another tab. Reload to use it here.</p>';
    });

// What the device panel and the Chromium tests control.
window.preview = { device, emitAudio, run, runHeadless, updateSettings };

applyFontScale(readSettings().fontScale);
connectDeviceSettings(device);
quitWhenAnotherTabOpens();
launchApp();

import { createRoot } from 'react-dom/client';

import App from '../../App';
import { createControllers } from '../../src/Controllers/createControllers';
import { createStore } from '../../src/Redux/store';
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

const quitApp = () => {
  device.forceQuit();
  root?.unmount();
  root = null;
};

const launchApp = () => {
  quitApp();
  root = createRoot(container);
  root.render(<App services={device.startProcess()} />);
};

/** Runs `task` on the app's logic without its UI, then launches the app. */
const runHeadless = async task => {
  quitApp();
  const services = device.startProcess();
  const store = createStore();
  const translate = key => key;
  const controllers = createControllers({ services, store, translate });
  await controllers.launch.start();
  const result = await task({ controllers, store, ...window.preview });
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

// What the device panel and the Chromium tests control.
window.preview = { device, emitAudio, runHeadless, updateSettings };

applyFontScale(readSettings().fontScale);
connectDeviceSettings(device);
launchApp();

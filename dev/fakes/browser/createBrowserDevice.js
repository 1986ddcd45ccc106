import { createFakeDevice } from '../createFakeDevice';
import { DEFAULT_POSITION } from '../createFakeLocation';
import { createGeneratedAudioSource } from '../generatedAudio';
import { createBrowserAudioSource, createBrowserSpeaker } from './browserAudio';
import {
  chooseImageFiles,
  createBrowserImageResizer,
  generatePhoto,
} from './browserImages';
import { createBrowserCrypto } from './createBrowserCrypto';
import { createBrowserDatabase } from './createBrowserDatabase';
import { createBrowserFiles } from './createBrowserFiles';

const GEOLOCATION_TIMEOUT_MS = 5000;
const BROWSER_WINDOW_FEATURES = 'popup,width=420,height=800';

const clock = {
  getNow: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: id => clearTimeout(id),
};

const findBrowserPosition = () =>
  new Promise(resolve => {
    // The API's own timeout does not run while its prompt is open.
    setTimeout(resolve, GEOLOCATION_TIMEOUT_MS, DEFAULT_POSITION);
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ lat: latitude, lon: longitude, accuracyM: accuracy }),
      () => resolve(DEFAULT_POSITION),
    );
  });

const openBrowserWindow = url => {
  if (!window.open(url, 'browser', BROWSER_WINDOW_FEATURES)) {
    window.top.location.assign(url);
  }
};

/**
 * A fake phone that keeps its storage in IndexedDB. While usesBrowserInput()
 * is true, audio, library photos and positions come from the browser.
 */
export const createBrowserDevice = ({ config, usesBrowserInput }) => {
  let photoCount = 0;

  return createFakeDevice({
    clock,
    config,
    crypto: createBrowserCrypto(),
    database: createBrowserDatabase('database'),
    privateFiles: createBrowserFiles('files'),
    cacheFiles: createBrowserFiles('cache'),
    keystoreFiles: createBrowserFiles('keystore'),
    httpAdapter: 'xhr',
    languages: navigator.languages.map(tag => tag.split('-')[0]),
    imageResizer: createBrowserImageResizer(),
    speaker: createBrowserSpeaker(),
    audioSource: createBrowserAudioSource({
      isEnabled: usesBrowserInput,
      fallbackSource: createGeneratedAudioSource(clock),
    }),
    choosePhotos: async source =>
      source === 'library' && usesBrowserInput()
        ? chooseImageFiles()
        : [await generatePhoto(photoCount++)],
    findPosition: async () =>
      usesBrowserInput() ? findBrowserPosition() : DEFAULT_POSITION,
    onOpenBrowser: openBrowserWindow,
  });
};

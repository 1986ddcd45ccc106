// The device panel and the app run in different documents of one origin, and
// share these settings through localStorage, where they outlive a force quit.
const STORAGE_KEY = 'deviceSettings';
const CHANGE_EVENT = 'devicesettingschange';

export const PERMISSION_NAMES = [
  'microphone',
  'camera',
  'photoLibrary',
  'location',
  'notifications',
];

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  isWifi: true,
  isInCall: false,
  isScreenLocked: false,
  isMicrophoneSilent: false,
  hasNoGpsFix: false,
  isDiskFull: false,
  isKeystoreFailing: false,
  usesBrowserInput: true,
  fontScale: 1,
  screenSize: 'regular',
  pendingLink: null,
  // Each is 'ask' (granted when requested), 'granted', 'denied' or 'blocked'.
  ...Object.fromEntries(
    PERMISSION_NAMES.map(name => [`${name}Permission`, 'ask']),
  ),
};

export const readSettings = () => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

export const updateSettings = changes => {
  const unknownName = Object.keys(changes).find(
    name => !(name in DEFAULT_SETTINGS),
  );
  if (unknownName) {
    throw new Error(`Unknown device setting: ${unknownName}`);
  }
  const settings = { ...readSettings(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  window.dispatchEvent(new Event(CHANGE_EVENT));
};

export const addSettingsListener = listener => {
  window.addEventListener('storage', listener);
  window.addEventListener(CHANGE_EVENT, listener);
};

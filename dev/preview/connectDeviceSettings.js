import {
  addSettingsListener,
  PERMISSION_NAMES,
  readSettings,
  updateSettings,
} from './public/deviceSettings';

const NO_FIX_DELAY_MS = 3000;

const createSetters = device => ({
  isAirplaneMode: device.network.setAirplaneMode,
  isWifi: device.network.setWifi,
  isInCall: device.microphone.setInCall,
  isMicrophoneSilent: device.microphone.setSilent,
  isDiskFull: device.disk.setFull,
  isKeystoreFailing: device.secureStorage.setFailing,
  isScreenLocked: isLocked => device.lifecycle.setForeground(!isLocked),
  hasNoGpsFix: hasNoFix => {
    device.location.setHasFix(!hasNoFix);
    device.location.setFixDelay(hasNoFix ? NO_FIX_DELAY_MS : 0);
  },
  pendingLink: url => {
    if (url) {
      updateSettings({ pendingLink: null });
      device.links.openDeepLink(url);
    }
  },
  ...Object.fromEntries(
    PERMISSION_NAMES.map(name => [
      `${name}Permission`,
      status => {
        device.permissions.setStatus(name, status === 'ask' ? null : status);
        // A phone's user changes a permission outside the app, then returns.
        device.lifecycle.setForeground(device.lifecycle.isForeground());
      },
    ]),
  ),
});

/** Keeps the fakes of `device` in step with the device panel's settings. */
export const connectDeviceSettings = device => {
  const setters = Object.entries(createSetters(device));
  const appliedSettings = {};

  const applySettings = () => {
    for (const [name, setValue] of setters) {
      const value = readSettings()[name];
      if (value !== appliedSettings[name]) {
        appliedSettings[name] = value;
        setValue(value);
      }
    }
    document.body.classList.toggle('locked', appliedSettings.isScreenLocked);
    document.body.classList.toggle('offline', appliedSettings.isAirplaneMode);
  };

  applySettings();
  addSettingsListener(applySettings);
};

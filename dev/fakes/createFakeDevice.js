import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDisk } from './createFakeDisk';
import { createFakeFiles } from './createFakeFiles';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocale } from './createFakeLocale';
import { createFakeLocation } from './createFakeLocation';
import { createFakeMicrophone } from './createFakeMicrophone';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePermissions } from './createFakePermissions';
import { createFakePlayer } from './createFakePlayer';
import { createFakeProcess } from './createFakeProcess';
import { createFakeRecordingNotification } from './createFakeRecordingNotification';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createListeners } from './createListeners';
import { createGeneratedAudioSource } from './generatedAudio';

const DEFAULT_CONFIG = {
  defaultServerUrl: 'http://vereda.test',
  redirectUri: 'org.vereda.app://auth',
  allowsInsecureServer: true,
};

const createFakes = platform => {
  const { clock, crypto, choosePhotos, findPosition, speaker } = platform;
  const disk = createFakeDisk();
  const lifecycle = createFakeLifecycle();
  const permissions = createFakePermissions();
  const recordingNotification = createFakeRecordingNotification();

  return {
    clock,
    config: { ...DEFAULT_CONFIG, ...platform.config },
    crypto,
    database: createFakeDatabase({ database: platform.database, disk }),
    disk,
    files: createFakeFiles({ files: platform.privateFiles, disk }),
    imagePicker: createFakeImagePicker({
      files: platform.cacheFiles,
      crypto,
      choosePhotos,
    }),
    imageResizer: platform.imageResizer,
    lifecycle,
    links: createFakeLinks({ onOpenBrowser: platform.onOpenBrowser }),
    locale: createFakeLocale(platform.languages),
    location: createFakeLocation({
      clock,
      findPosition,
      isPermitted: () => permissions.isGranted('location'),
    }),
    microphone: createFakeMicrophone({
      audioSource: platform.audioSource ?? createGeneratedAudioSource(clock),
      isPermitted: () => permissions.isGranted('microphone'),
      // Android silences a background app that has no foreground service.
      isMutedBySystem: () =>
        !lifecycle.isForeground() && !recordingNotification.getNotification(),
    }),
    network: createFakeNetwork({ httpAdapter: platform.httpAdapter }),
    permissions,
    player: createFakePlayer({ clock, speaker }),
    recordingNotification,
    secureStorage: createFakeSecureStorage({ files: platform.keystoreFiles }),
  };
};

/**
 * A phone made of one fake per service, which outlives the app's process.
 * `platform` supplies what differs between Node and the browser.
 */
export const createFakeDevice = platform => {
  const fakes = createFakes(platform);
  const callListeners = createListeners();
  let appProcess = null;

  const forceQuit = () => {
    appProcess?.exit();
    appProcess = null;
  };

  return {
    ...fakes,
    /** Ends the previous process and returns the `services` of a new one. */
    startProcess: () => {
      forceQuit();
      appProcess = createFakeProcess(fakes, callListeners.emit);
      return appProcess.services;
    },
    forceQuit,
    /** The listener may throw to fail the call, or force quit before it. */
    addCallListener: callListeners.add,
  };
};

import { createClock } from './createClock';
import { createConfig } from './createConfig';
import { createCrypto } from './createCrypto';
import { createDatabase } from './createDatabase';
import { createFiles } from './createFiles';
import { createImagePicker } from './createImagePicker';
import { createImageResizer } from './createImageResizer';
import { createLifecycle } from './createLifecycle';
import { createLinks } from './createLinks';
import { createLocale } from './createLocale';
import { createLocation } from './createLocation';
import { createMicrophone } from './createMicrophone';
import { createNetwork } from './createNetwork';
import { createPermissions } from './createPermissions';
import { createPlayer } from './createPlayer';
import { createRecordingNotification } from './createRecordingNotification';
import { createSecureStorage } from './createSecureStorage';

export const createNativeServices = () => ({
  clock: createClock(),
  config: createConfig(),
  crypto: createCrypto(),
  database: createDatabase(),
  files: createFiles(),
  imagePicker: createImagePicker(),
  imageResizer: createImageResizer(),
  lifecycle: createLifecycle(),
  links: createLinks(),
  locale: createLocale(),
  location: createLocation(),
  microphone: createMicrophone(),
  network: createNetwork(),
  permissions: createPermissions(),
  player: createPlayer(),
  recordingNotification: createRecordingNotification(),
  secureStorage: createSecureStorage(),
});

import { Mutex } from 'async-mutex';

import { createMediaFiles } from '../../Core/Media/mediaFiles';
import { createForegroundMonitor } from './createForegroundMonitor';
import { createLocationController } from './createLocationController';
import { createMediaController } from './createMediaController';
import { createPermissionsController } from './createPermissionsController';
import { createStorageController } from './createStorageController';
import { createPhotosController } from './Photos/createPhotosController';
import { createPlaybackController } from './Playback/createPlaybackController';
import { createRecordingController } from './Recording/createRecordingController';

/**
 * `dependencies` is {services, store, database, getDatabaseKey, translate,
 * flushChanges}. Commands resolve with a status string instead of rejecting.
 */
export const createMediaControllers = dependencies => {
  const { services } = dependencies;
  const permissions = createPermissionsController(dependencies);
  const storage = createStorageController(dependencies);
  const context = {
    ...dependencies,
    permissions,
    storage,
    mediaFiles: createMediaFiles(dependencies),
    foreground: createForegroundMonitor(services.lifecycle),
    // Serialises all use of the microphone and the player.
    audioMutex: new Mutex(),
  };
  const playback = createPlaybackController(context);
  const recording = createRecordingController(context, playback.releasePlayer);
  const photos = createPhotosController(context);
  const location = createLocationController(context);
  const media = createMediaController(context, { recording, playback, photos });

  services.lifecycle.addListener(isForeground => {
    if (!isForeground) {
      return;
    }
    permissions.refreshPermissions();
    storage.refreshStorage();
    // Also updates the notification, which cannot change in the background.
    recording.recoverRecordings();
    photos.retryIfPending();
  });

  return { media, recording, playback, photos, location, permissions, storage };
};

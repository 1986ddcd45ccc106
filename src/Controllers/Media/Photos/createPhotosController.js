import { Mutex } from 'async-mutex';

import { getChunkPath, getThumbnailPath } from '../../../Core/Media/chunks';
import { findRefusal } from '../owners';
import { createCameraImport } from './createCameraImport';
import { importPhoto } from './importPhoto';

export const createPhotosController = context => {
  const { services, database, mediaFiles, permissions, storage } = context;
  const camera = createCameraImport(context);
  // Held while a picker is open, since all pickers share one temporary directory.
  const mutex = new Mutex();

  const runExclusive = command =>
    mutex.runExclusive(() => storage.runCommand(command));

  const findPickerRefusal = async (owner, permissionName) => {
    const refusal = await findRefusal(database, owner, 'photos');
    if (refusal) {
      return refusal;
    }
    if (await storage.checkIsFull()) {
      return 'diskFull';
    }
    return (await permissions.ensurePermission(permissionName))
      ? null
      : 'denied';
  };

  const runPicker = async (owner, permissionName, addPhotos) => {
    if (mutex.isLocked()) {
      return 'busy';
    }
    return runExclusive(async () => {
      // The system may terminate the app while a picker is in front.
      await context.flushChanges();
      await camera.importPendingPhoto();
      const status =
        (await findPickerRefusal(owner, permissionName)) ??
        (await addPhotos(owner));
      await storage.refreshStorage();
      return status;
    });
  };

  // The originals remain in the library, so a failure here loses nothing.
  const importLibraryPhotos = async owner => {
    try {
      const statuses = [];
      for (const path of await services.imagePicker.pickPhotos()) {
        statuses.push(await importPhoto(context, { owner, path }));
      }
      const problem = statuses.find(status => status !== 'added');
      return problem ?? statuses[0] ?? 'cancelled';
    } finally {
      await camera.removeTemporaryFiles();
    }
  };

  const takePhoto = owner => runPicker(owner, 'camera', camera.takePhoto);

  const pickPhotos = owner =>
    runPicker(owner, 'photoLibrary', importLibraryPhotos);

  const retryPendingPhoto = () => runExclusive(camera.importPendingPhoto);

  const retryIfPending = async () => {
    if (context.store.getState().storage.hasPendingPhoto) {
      await retryPendingPhoto();
    }
  };

  const recoverPhotos = async () => {
    if (!mutex.isLocked()) {
      await retryPendingPhoto();
    }
  };

  /** Waits for imports, whose files have no row yet. Never rejects. */
  const removeOrphanFiles = async () => {
    await runExclusive(mediaFiles.removeOrphanFiles);
    await retryIfPending();
    await storage.refreshStorage();
  };

  /** Waits for imports; resolves with 'stored' unless a photo of `owner` is unsaved. */
  const finishImports = owner =>
    runExclusive(async () => {
      if ((await camera.findPendingOwner())?.id === owner.id) {
        await camera.importPendingPhoto();
      }
      return 'stored';
    });

  const loadImageUri = async (path, cipher) => {
    try {
      const jpeg = cipher.decryptFile(await mediaFiles.readFile(path));
      return `data:image/jpeg;base64,${services.crypto.encodeBase64(jpeg)}`;
    } catch {
      return null;
    }
  };

  const loadPhotoUri = mediaId =>
    loadImageUri(getChunkPath(mediaId, 0), mediaFiles.createCipher(mediaId));

  const loadThumbnailUri = mediaId =>
    loadImageUri(
      getThumbnailPath(mediaId),
      mediaFiles.createThumbnailCipher(mediaId),
    );

  return {
    takePhoto,
    pickPhotos,
    retryPendingPhoto,
    retryIfPending,
    recoverPhotos,
    removeOrphanFiles,
    finishImports,
    discardPendingPhoto: () => runExclusive(camera.discardPendingPhoto),
    loadPhotoUri,
    loadThumbnailUri,
  };
};

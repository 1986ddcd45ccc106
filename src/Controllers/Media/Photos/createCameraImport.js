import {
  deleteSetting,
  findSetting,
  saveSetting,
} from '../../../Core/Database/settingRepository';
import { updateStorage } from '../../../Redux/storageSlice';
import { importPhoto } from './importPhoto';

const PENDING_OWNER_SETTING = 'pendingPhotoOwner';

/**
 * A camera file is the only copy of its photo. Its owner is therefore saved
 * before the camera opens, and the file stays until the import is committed.
 */
export const createCameraImport = context => {
  const { services, store, database } = context;
  const { imagePicker } = services;

  const findPendingOwner = () => findSetting(database, PENDING_OWNER_SETTING);

  const deletePendingOwner = executor =>
    deleteSetting(executor, PENDING_OWNER_SETTING);

  /** Includes copies whose paths the picker never returns. Failures wait for launch. */
  const removeTemporaryFiles = async () => {
    const paths = await imagePicker.listTemporaryFiles().catch(() => []);
    await Promise.allSettled(
      paths.map(path => imagePicker.removeTemporaryFile(path)),
    );
  };

  const discardPendingPhoto = async () => {
    store.dispatch(updateStorage({ hasPendingPhoto: false }));
    await removeTemporaryFiles();
  };

  /** Imports the first image among `paths`; a cancelled camera leaves an empty file. */
  const importCameraFile = async (owner, paths) => {
    let status = 'cancelled';
    try {
      for (const path of paths) {
        const onCommit = deletePendingOwner;
        status = await importPhoto(context, { owner, path, onCommit });
        if (status !== 'notImage') {
          break;
        }
      }
    } catch (error) {
      store.dispatch(updateStorage({ hasPendingPhoto: true }));
      throw error;
    }
    await discardPendingPhoto();
    if (status !== 'added') {
      await database.transaction(deletePendingOwner, { shouldNotify: false });
    }
    return status;
  };

  /** Leaves no plain file behind, or rejects and keeps the pending photo. */
  const importPendingPhoto = async () => {
    const owner = await findPendingOwner();
    if (owner) {
      return importCameraFile(owner, await imagePicker.listTemporaryFiles());
    }
    await discardPendingPhoto();
    return 'cancelled';
  };

  const takePhoto = async owner => {
    await database.transaction(
      executor => saveSetting(executor, PENDING_OWNER_SETTING, owner),
      { shouldNotify: false },
    );
    const paths = await imagePicker.takePhoto().catch(() => null);
    if (paths) {
      return importCameraFile(owner, paths);
    }
    // The picker can fail after the camera has written its file.
    return (await importPendingPhoto()) === 'added' ? 'added' : 'failed';
  };

  return {
    takePhoto,
    findPendingOwner,
    importPendingPhoto,
    discardPendingPhoto,
    removeTemporaryFiles,
  };
};

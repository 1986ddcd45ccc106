import {
  deleteMediaFile,
  findMediaFile,
  listMediaFiles,
} from '../../Core/Database/mediaRepository';
import {
  findOwner,
  markOwnerChanged,
} from '../../Core/Database/ownerRepository';

const deleteEditableMedia = async (executor, mediaId) => {
  const file = await findMediaFile(executor, mediaId);
  if (!file) {
    return 'deleted';
  }
  const owner = { type: file.ownerType, id: file.ownerId };
  if ((await findOwner(executor, owner))?.isAcknowledged) {
    return 'readOnly';
  }
  await deleteMediaFile(executor, mediaId);
  await markOwnerChanged(executor, owner);
  return 'deleted';
};

/** The operations that span recordings, playback and photos. */
export const createMediaController = (
  { database, mediaFiles, storage },
  { recording, playback, photos },
) => {
  const listMedia = async owner => {
    const files = await listMediaFiles(database, owner.id);
    return files.map(({ id, kind, state, bytes, durationS, createdAt }) => ({
      id,
      kind,
      state,
      bytes,
      durationS,
      createdAt,
    }));
  };

  const removeFiles = async mediaIds => {
    await recording.discardRecordings(mediaIds);
    await playback.stopPlaybackOf(mediaIds);
    await mediaFiles.removeFiles(mediaIds);
    // A deletion frees space, or takes away a pending photo's owner or consent.
    await photos.retryIfPending();
    await storage.refreshStorage();
  };

  const deleteMedia = mediaId =>
    storage.runCommand(async () => {
      const status = await database.transaction(executor =>
        deleteEditableMedia(executor, mediaId),
      );
      if (status === 'deleted') {
        await removeFiles([mediaId]);
      }
      return status;
    });

  /** Never rejects: the app must open on a full disk, and releaseOwner retries. */
  const recoverMedia = async () => {
    await recording.recoverRecordings();
    await photos.recoverPhotos();
    await storage.refreshStorage();
  };

  /** Resolves with false if audio or a photo of `owner` could not be saved. */
  const releaseOwner = async owner => {
    const statuses = [
      await recording.stopRecording(owner),
      await recording.recoverRecordings(),
      await photos.finishImports(owner),
    ];
    const files = await listMediaFiles(database, owner.id);
    await playback.stopPlaybackOf(files.map(file => file.id));
    return statuses.every(status => status === 'stored');
  };

  /** For sign-out and reset: also discards whatever cannot be saved. */
  const releaseAll = async () => {
    await recording.releaseRecordings();
    await playback.stopPlayback();
    await photos.discardPendingPhoto();
  };

  return {
    listMedia,
    deleteMedia,
    removeFiles,
    recoverMedia,
    removeOrphanFiles: photos.removeOrphanFiles,
    releaseOwner,
    releaseAll,
    getFileKey: mediaFiles.getFileKey,
    readEncryptedRange: mediaFiles.readEncryptedRange,
  };
};

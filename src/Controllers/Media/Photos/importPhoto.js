import { saveChunk } from '../../../Core/Database/chunkRepository';
import {
  createEmptyChunk,
  getChunkPath,
  getMediaPath,
  getThumbnailPath,
} from '../../../Core/Media/chunks';
import { attachMediaFile, findRefusal } from '../owners';

const PHOTO_SIDE_PIXELS = 2048;
const THUMBNAIL_SIDE_PIXELS = 384;

const writeImages = async ({ services, mediaFiles }, mediaId, jpeg) => {
  await services.files.createDirectory(getMediaPath(mediaId));
  await mediaFiles.writeVerifiedFile(
    getThumbnailPath(mediaId),
    mediaFiles.createThumbnailCipher(mediaId),
    await services.imageResizer.resizeToJpeg(jpeg, THUMBNAIL_SIDE_PIXELS),
  );
  return mediaFiles.writeVerifiedFile(
    getChunkPath(mediaId, 0),
    mediaFiles.createCipher(mediaId),
    jpeg,
  );
};

/** Resolves with 'added', or with a refusal that arose while the files were written. */
const commitPhoto = async (executor, clock, { id, owner, bytes, onCommit }) => {
  const refusal = await findRefusal(executor, owner, 'photos');
  if (refusal) {
    return refusal;
  }
  await attachMediaFile(executor, clock, {
    id,
    owner,
    kind: 'photo',
    mime: 'image/jpeg',
    state: 'stored',
    bytes,
  });
  await saveChunk(executor, id, { ...createEmptyChunk(0), validBytes: bytes });
  await onCommit?.(executor);
  return 'added';
};

const storeJpeg = async (context, jpeg, { owner, onCommit }) => {
  const { services, database, mediaFiles } = context;
  const id = services.crypto.createUuid();
  let status = null;
  try {
    const bytes = await writeImages(context, id, jpeg);
    status = await database.transaction(executor =>
      commitPhoto(executor, services.clock, { id, owner, bytes, onCommit }),
    );
    return status;
  } finally {
    if (status !== 'added') {
      await mediaFiles.removeFiles([id]);
    }
  }
};

/**
 * Stores the plain image at `path` as a photo of `owner`, and leaves `path` for
 * the caller to remove. `onCommit(executor)` runs in the photo's transaction.
 */
export const importPhoto = async (context, { owner, path, onCommit }) => {
  const { imagePicker, imageResizer } = context.services;
  const refusal = await findRefusal(context.database, owner, 'photos');
  if (refusal) {
    return refusal;
  }
  const original = await imagePicker.readTemporaryFile(path);
  const jpeg = await imageResizer
    .resizeToJpeg(original, PHOTO_SIDE_PIXELS)
    .catch(() => null);
  return jpeg ? storeJpeg(context, jpeg, { owner, onCommit }) : 'notImage';
};

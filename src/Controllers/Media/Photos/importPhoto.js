import { saveChunk } from '../../../Core/Database/chunkRepository';
import {
  createEmptyChunk,
  getChunkPath,
  getMediaPath,
  getThumbnailPath,
} from '../../../Core/Media/chunks';
import { MAX_PLAINTEXT_BYTES } from '../../../Core/Media/frames';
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

/**
 * Stores the plain image at `path` as a photo of `owner`, and leaves `path` for
 * the caller to remove. `onCommit(executor)` runs in the photo's transaction.
 */
export const importPhoto = async (context, { owner, path, onCommit }) => {
  const { services, database, mediaFiles } = context;
  const original = await services.imagePicker.readTemporaryFile(path);
  const jpeg = await services.imageResizer
    .resizeToJpeg(original, PHOTO_SIDE_PIXELS)
    .catch(() => null);
  if (!jpeg) {
    return 'notImage';
  }

  const id = services.crypto.createUuid();
  let status = null;
  try {
    const bytes = await writeImages(context, id, jpeg);
    status = await database.transaction(async executor => {
      const refusal = await findRefusal(executor, owner, 'photos');
      if (refusal) {
        return refusal;
      }
      await attachMediaFile(executor, services.clock, {
        id,
        owner,
        kind: 'photo',
        mime: 'image/jpeg',
        state: 'stored',
        bytes,
      });
      await saveChunk(executor, id, {
        ...createEmptyChunk(0),
        validBytes: bytes,
        frameCount: Math.ceil(jpeg.length / MAX_PLAINTEXT_BYTES),
      });
      await onCommit?.(executor);
      return 'added';
    });
    return status;
  } finally {
    if (status !== 'added') {
      await mediaFiles.removeFiles([id]);
    }
  }
};

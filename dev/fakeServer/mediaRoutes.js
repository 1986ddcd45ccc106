import { decryptFile } from './decryptFile';
import { ApiError, createJsonResponse } from './responses';
import { getOwnItem, requireNotDeleted } from './state';

export const PART_BYTES = 5242880;
const MAX_FILE_BYTES = 512 * 1024 ** 2;

const listPartNumbers = media =>
  Array.from(
    { length: Math.ceil(media.bytes / PART_BYTES) },
    (_, index) => index + 1,
  );

const listPartsDone = media =>
  listPartNumbers(media).filter(number => media.content || media.parts[number]);

const getOwnUpload = (context, uploadId) =>
  getOwnItem(context, context.state.media, uploadId, 'upload_not_found');

export const createUpload = context => {
  const { state, user, body } = context;
  if (body.bytes > MAX_FILE_BYTES) {
    throw new ApiError('too_large');
  }
  requireNotDeleted(state, body.id);
  const owners = body.ownerType === 'plant' ? state.plants : state.interviews;
  const owner = getOwnItem(context, owners, body.ownerId, 'owner_not_found');
  const media = state.media.get(body.id) ?? {
    ...body,
    authorId: user.id,
    projectId: owner.projectId,
    parts: {},
    content: null,
  };
  if (media.authorId !== user.id) {
    throw new ApiError('id_conflict');
  }
  if (['bytes', 'kind', 'ownerId'].some(name => media[name] !== body[name])) {
    throw new ApiError('media_changed');
  }
  media.fileKey = media.content ? null : body.fileKey;
  state.media.set(media.id, media);
  return createJsonResponse({ uploadId: media.id });
};

export const getUpload = (context, uploadId) =>
  createJsonResponse({
    partsDone: listPartsDone(getOwnUpload(context, uploadId)),
  });

export const savePart = (context, uploadId, partNumberText) => {
  const media = getOwnUpload(context, uploadId);
  const partNumber = Number(partNumberText);
  const remainingBytes = media.bytes - (partNumber - 1) * PART_BYTES;
  if (
    !listPartNumbers(media).includes(partNumber) ||
    context.request.body.length !== Math.min(PART_BYTES, remainingBytes)
  ) {
    throw new ApiError('invalid_part');
  }
  if (!media.content) {
    media.parts[partNumber] = context.request.body;
  }
  return createJsonResponse({ partNumber });
};

export const completeUpload = (context, uploadId) => {
  const media = getOwnUpload(context, uploadId);
  if (listPartsDone(media).length < listPartNumbers(media).length) {
    throw new ApiError('parts_missing');
  }
  if (!media.content) {
    const encrypted = Buffer.concat(Object.values(media.parts));
    media.parts = {};
    try {
      media.content = decryptFile(encrypted, media);
    } catch {
      throw new ApiError('file_damaged');
    }
    media.fileKey = null;
  }
  return createJsonResponse({ serverId: media.id });
};

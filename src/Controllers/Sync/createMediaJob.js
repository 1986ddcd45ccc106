import { RefusalError } from '../../API/errors';
import {
  completeUpload,
  createUpload,
  fetchUploadStatus,
  putPart,
} from '../../API/mediaApi';
import {
  deleteMediaFile,
  findMediaFile,
} from '../../Core/Database/mediaRepository';
import {
  findOwner,
  refreshOwnerState,
} from '../../Core/Database/ownerRepository';
import {
  deleteJob,
  resetJobAttempts,
} from '../../Core/Database/syncJobRepository';
import {
  resetUpload,
  saveMediaRefusal,
  saveUploadProgress,
} from '../../Core/Database/uploadRepository';
import { setActiveItem, setActiveItemSentBytes } from '../../Redux/syncSlice';
import { countUploadedBytes, listParts } from './parts';
import { buildUploadBody } from './requestBodies';
import { RestartError } from './RestartError';

const getOwner = ({ ownerType, ownerId }) => ({ type: ownerType, id: ownerId });

const isOwnerClosed = async (executor, mediaFile) => {
  const owner = await findOwner(executor, getOwner(mediaFile));
  return owner !== null && !owner.isOpen;
};

export const createMediaJob = ({
  services: { crypto, files },
  store,
  database,
  media,
}) => {
  const saveProgress = (executor, mediaFile, { uploadId, partsDone }) =>
    saveUploadProgress(executor, mediaFile.id, {
      uploadId,
      partsDone,
      uploadedBytes: countUploadedBytes(mediaFile.bytes, partsDone),
    });

  /** The request is idempotent, and also renews an upload that has expired. */
  const openUpload = async (mediaFile, client) => {
    const fileKey = crypto.encodeBase64(media.getFileKey(mediaFile.id));
    const { uploadId } = await createUpload(
      client,
      buildUploadBody(mediaFile, fileKey),
    );
    const { partsDone } = mediaFile.uploadId
      ? await fetchUploadStatus(client, uploadId)
      : { partsDone: [] };
    const upload = { uploadId, partsDone };
    await database.transaction(executor =>
      saveProgress(executor, mediaFile, upload),
    );
    return upload;
  };

  const sendPart = async (mediaFile, upload, part, client) => {
    const doneBytes = countUploadedBytes(mediaFile.bytes, upload.partsDone);
    const reportProgress = partBytes =>
      store.dispatch(setActiveItemSentBytes(doneBytes + partBytes));
    await putPart(client, {
      uploadId: upload.uploadId,
      partNumber: part.partNumber,
      body: files.createRequestBody(
        await media.readEncryptedRange(
          mediaFile.id,
          part.position,
          part.length,
        ),
      ),
      onProgress: reportProgress,
    });
    reportProgress(part.length);
  };

  /** Resolves to false if media sending stopped, or the owner was opened or deleted. */
  const sendMissingParts = async (job, mediaFile, upload, context) => {
    const missingParts = listParts(mediaFile.bytes).filter(
      part => !upload.partsDone.includes(part.partNumber),
    );
    for (const part of missingParts) {
      if (
        !context.canSendMedia() ||
        !(await isOwnerClosed(database, mediaFile))
      ) {
        return false;
      }
      await sendPart(mediaFile, upload, part, context.client);
      upload.partsDone.push(part.partNumber);
      await database.transaction(async executor => {
        await saveProgress(executor, mediaFile, upload);
        // A link that drops after each part still works: keep the backoff short.
        await resetJobAttempts(executor, job.id);
      });
    }
    return isOwnerClosed(database, mediaFile);
  };

  /** The file of an open item stays; the job confirms it again after the close. */
  const deleteConfirmedFile = async mediaFile => {
    const isDeleted = await database.transaction(async executor => {
      const isClosed = await isOwnerClosed(executor, mediaFile);
      if (isClosed) {
        await deleteMediaFile(executor, mediaFile.id);
      }
      return isClosed;
    });
    if (isDeleted) {
      await media.removeFiles([mediaFile.id]);
    }
  };

  const uploadFile = async (job, mediaFile, context) => {
    const { id, uploadedBytes } = mediaFile;
    store.dispatch(
      setActiveItem({ type: 'media', id, sentBytes: uploadedBytes }),
    );
    const upload = await openUpload(mediaFile, context.client);
    if (await sendMissingParts(job, mediaFile, upload, context)) {
      await completeUpload(context.client, upload.uploadId, mediaFile.id);
      await deleteConfirmedFile(mediaFile);
    }
  };

  const saveRefusal = (job, mediaFile, refusal) =>
    database.transaction(async executor => {
      await saveMediaRefusal(executor, mediaFile.id, refusal);
      if (refusal.code === 'file_damaged') {
        await resetUpload(executor, mediaFile.id);
      }
      await refreshOwnerState(executor, getOwner(mediaFile));
      await deleteJob(executor, job.id);
    });

  return async (job, context) => {
    const mediaFile = await findMediaFile(database, job.targetId);
    if (!mediaFile) {
      return;
    }
    try {
      await uploadFile(job, mediaFile, context);
    } catch (error) {
      if (error.code === 'owner_not_found') {
        throw new RestartError(getOwner(mediaFile));
      }
      if (error.code === 'upload_not_found' || error.code === 'parts_missing') {
        throw new RestartError();
      }
      if (!(error instanceof RefusalError) && error.code !== 'file_missing') {
        throw error;
      }
      await saveRefusal(job, mediaFile, error);
    }
  };
};

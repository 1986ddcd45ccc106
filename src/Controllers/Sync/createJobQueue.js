import { hasPendingAnswers } from '../../Core/Database/answerRepository';
import {
  deleteMediaFile,
  listMediaFiles,
} from '../../Core/Database/mediaRepository';
import {
  deleteOwnerRow,
  findOwner,
  refreshOwnerState,
  saveOwnerServerId,
  saveOwnerState,
} from '../../Core/Database/ownerRepository';
import {
  deleteTargetJobs,
  saveJob,
} from '../../Core/Database/syncJobRepository';

/** The time in which a user can still correct a finished item. */
export const CORRECTION_DELAY_MS = 60 * 1000;

/**
 * The state transitions that capture and sending share. Each function runs
 * inside the caller's transaction, so an item and its job change together.
 */
export const createJobQueue = ({ clock, crypto }) => {
  const queueJob = (executor, targetType, targetId, delayMs = 0) =>
    saveJob(executor, {
      id: crypto.createUuid(),
      targetType,
      targetId,
      nextAttemptAt: delayMs === 0 ? 0 : clock.getNow() + delayMs,
    });

  const queueMedia = async (executor, ownerId) => {
    for (const mediaFile of await listMediaFiles(executor, ownerId)) {
      if (mediaFile.refusalCode === null) {
        await queueJob(executor, 'media', mediaFile.id);
      }
    }
  };

  /** Queues what a finished item has to send next. A refusal waits for the user. */
  const queueOwner = async (executor, owner, delayMs = 0) => {
    const { isAcknowledged, refusalCode } = await findOwner(executor, owner);
    await refreshOwnerState(executor, owner);
    if (refusalCode !== null) {
      return;
    }
    if (!isAcknowledged) {
      await queueJob(executor, owner.type, owner.id, delayMs);
    } else if (await hasPendingAnswers(executor, owner.id)) {
      await queueJob(executor, 'answers', owner.id, delayMs);
    }
  };

  const completeOwner = async (executor, owner) => {
    await saveOwnerState(executor, owner, 'complete');
    await queueOwner(executor, owner, CORRECTION_DELAY_MS);
  };

  const revertOwnerToDraft = async (executor, owner) => {
    await saveOwnerState(executor, owner, 'draft');
    await deleteTargetJobs(executor, owner.id);
  };

  /** The server no longer has an item that it acknowledged: send all of it again. */
  const restartOwner = async (executor, owner) => {
    const storedOwner = await findOwner(executor, owner);
    if (storedOwner?.isAcknowledged) {
      await saveOwnerServerId(executor, owner, null);
      await queueOwner(executor, owner);
    }
  };

  /** Returns the ids of the media files, which the caller removes after the commit. */
  const deleteOwner = async (executor, owner) => {
    const mediaFiles = await listMediaFiles(executor, owner.id);
    for (const mediaFile of mediaFiles) {
      await deleteMediaFile(executor, mediaFile.id);
    }
    await deleteTargetJobs(executor, owner.id);
    await deleteOwnerRow(executor, owner);
    return mediaFiles.map(mediaFile => mediaFile.id);
  };

  return {
    queueJob,
    queueMedia,
    queueOwner,
    completeOwner,
    revertOwnerToDraft,
    restartOwner,
    deleteOwner,
  };
};

import {
  deleteAnswer,
  findAnswer,
  markAnswerPending,
  markRefusedAnswersPending,
} from '../../Core/Database/answerRepository';
import { decrementAnsweredCount } from '../../Core/Database/interviewRepository';
import {
  deleteMediaFile,
  findMediaFile,
  listMediaFiles,
} from '../../Core/Database/mediaRepository';
import { countItems, countUnsent } from '../../Core/Database/outboxRepository';
import {
  findOwner,
  refreshOwnerState,
  saveOwnerRefusal,
} from '../../Core/Database/ownerRepository';
import { NO_LIMIT } from '../../Core/Database/paging';
import { saveMediaRefusal } from '../../Core/Database/uploadRepository';
import { CORRECTION_DELAY_MS } from './createJobQueue';
import { loadOutbox } from './loadOutbox';

/** What the user can do about unsent and refused items. */
export const createOutboxController = ({
  database,
  jobQueue,
  media,
  sync,
  interviews,
  plants,
}) => {
  const requeueOwner = async (executor, owner) => {
    const storedOwner = await findOwner(executor, owner);
    if (!storedOwner || storedOwner.state === 'draft') {
      return;
    }
    await saveOwnerRefusal(executor, owner, null);
    await markRefusedAnswersPending(executor, owner.id);
    for (const mediaFile of await listMediaFiles(executor, owner.id)) {
      await saveMediaRefusal(executor, mediaFile.id, null);
    }
    await jobQueue.queueOwner(executor, owner);
    if (storedOwner.isAcknowledged) {
      await jobQueue.queueMedia(executor, owner.id);
    }
  };

  const requeueMediaFile = async (executor, mediaId) => {
    const mediaFile = await findMediaFile(executor, mediaId);
    if (mediaFile) {
      const { ownerType: type, ownerId: id } = mediaFile;
      await saveMediaRefusal(executor, mediaId, null);
      await refreshOwnerState(executor, { type, id });
      await jobQueue.queueMedia(executor, id);
    }
  };

  /** `type` is interview, plant or media. An item's answers and media go with it. */
  const retryItem = async (type, id) => {
    await database.transaction(executor =>
      type === 'media'
        ? requeueMediaFile(executor, id)
        : requeueOwner(executor, { type, id }),
    );
    await sync.sendAll();
  };

  const updateRefusedAnswer = (answerId, updateAnswer) =>
    database.transaction(async executor => {
      const answer = await findAnswer(executor, answerId);
      if (answer?.syncState === 'refused') {
        const owner = { type: 'interview', id: answer.interviewId };
        await updateAnswer(executor, answer);
        await refreshOwnerState(executor, owner);
        await jobQueue.queueJob(
          executor,
          'answers',
          owner.id,
          CORRECTION_DELAY_MS,
        );
      }
    });

  const retryAnswer = async answerId => {
    await updateRefusedAnswer(answerId, executor =>
      markAnswerPending(executor, answerId),
    );
    await sync.sendAll();
  };

  const discardAnswer = answerId =>
    updateRefusedAnswer(answerId, async (executor, answer) => {
      await deleteAnswer(executor, answerId);
      await decrementAnsweredCount(executor, answer.interviewId);
    });

  const discardMediaFile = async mediaId => {
    await database.transaction(async executor => {
      const mediaFile = await findMediaFile(executor, mediaId);
      if (mediaFile) {
        const { ownerType: type, ownerId: id } = mediaFile;
        await deleteMediaFile(executor, mediaId);
        await refreshOwnerState(executor, { type, id });
      }
    });
    await media.removeFiles([mediaId]);
  };

  /** A discarded interview's plant records are kept unless `keepPlants` is false. */
  const discardItem = (type, id, { keepPlants = true } = {}) => {
    if (type === 'interview') {
      return interviews.deleteInterview(id, { keepPlants });
    }
    return type === 'plant' ? plants.deletePlant(id) : discardMediaFile(id);
  };

  return {
    listOutbox: ({ limit = NO_LIMIT } = {}) => loadOutbox(database, limit),
    countItems: () => countItems(database),
    countUnsent: () => countUnsent(database),
    retryItem,
    retryAnswer,
    discardAnswer,
    discardItem,
  };
};

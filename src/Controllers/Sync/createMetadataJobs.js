import { RefusalError } from '../../API/errors';
import { postInterview } from '../../API/interviewsApi';
import { postPlant } from '../../API/plantsApi';
import {
  deleteAnswer,
  markAnswerPending,
} from '../../Core/Database/answerRepository';
import { findInterview } from '../../Core/Database/interviewRepository';
import { listMediaFiles } from '../../Core/Database/mediaRepository';
import {
  findOwner,
  refreshOwnerState,
  saveOwnerRefusal,
  saveOwnerServerId,
} from '../../Core/Database/ownerRepository';
import { findPlant } from '../../Core/Database/plantRepository';
import { deleteJob } from '../../Core/Database/syncJobRepository';
import { isAnswered } from '../../Core/Forms/answerValues';
import { listVisibleQuestions } from '../../Core/Forms/skipLogic';
import { loadInterviewContent } from '../Interviews/loadInterviewContent';
import { buildInterviewBody, buildPlantBody } from './requestBodies';
import { RestartError } from './RestartError';

/**
 * Deletes the hidden and empty answers of an interview that becomes read-only.
 * An answer that is already accepted here was lost by a restored server, and is
 * sent again.
 */
const prepareAnswers = async (executor, interviewId) => {
  const { form, answers, values } = await loadInterviewContent(
    executor,
    interviewId,
  );
  const visibleQuestionIds = new Set(
    listVisibleQuestions(form.questions, values).map(question => question.id),
  );
  for (const answer of answers) {
    if (answer.syncState === 'accepted') {
      await markAnswerPending(executor, answer.id);
    } else if (
      !visibleQuestionIds.has(answer.questionId) ||
      !isAnswered(answer.value)
    ) {
      await deleteAnswer(executor, answer.id);
    }
  }
};

/** The jobs that send an interview's or a plant record's own fields. */
export const createMetadataJobs = ({ database, autosaver, jobQueue }) => {
  /**
   * Stores the server's response only if the item is closed and is still the
   * revision that was sent. Otherwise the job stays, and sends the item again.
   * After a failed save, an item may be open without the database knowing.
   */
  const saveResponse = (job, body, save) =>
    database.transaction(async executor => {
      const owner = await findOwner(executor, {
        type: job.targetType,
        id: job.targetId,
      });
      const isCurrent =
        owner?.revision === body.revision &&
        owner.state !== 'draft' &&
        !owner.isOpen &&
        !autosaver.hasFailed();
      if (isCurrent) {
        await deleteJob(executor, job.id);
        await save(executor, owner);
      }
    });

  const saveAcknowledgement = (job, body, serverId) =>
    saveResponse(job, body, async (executor, owner) => {
      await saveOwnerServerId(executor, owner, serverId);
      if (owner.type === 'interview') {
        await prepareAnswers(executor, owner.id);
      }
      await jobQueue.queueOwner(executor, owner);
      await jobQueue.queueMedia(executor, owner.id);
    });

  const saveRefusal = (job, body, refusal) =>
    saveResponse(job, body, async (executor, owner) => {
      await saveOwnerRefusal(executor, owner, refusal);
      await refreshOwnerState(executor, owner);
    });

  const createJob =
    ({ findItem, buildBody, postItem }) =>
    async (job, { client }) => {
      const item = await findItem(database, job.targetId);
      if (!item) {
        return;
      }
      const body = buildBody(item, await listMediaFiles(database, item.id));
      try {
        const { serverId } = await postItem(client, body);
        await saveAcknowledgement(job, body, serverId);
      } catch (error) {
        if (!(error instanceof RefusalError)) {
          throw error;
        }
        if (error.code === 'interview_not_found' && item.interviewId) {
          throw new RestartError({ type: 'interview', id: item.interviewId });
        }
        await saveRefusal(job, body, error);
      }
    };

  return {
    sendInterview: createJob({
      findItem: findInterview,
      buildBody: buildInterviewBody,
      postItem: postInterview,
    }),
    sendPlant: createJob({
      findItem: findPlant,
      buildBody: buildPlantBody,
      postItem: postPlant,
    }),
  };
};

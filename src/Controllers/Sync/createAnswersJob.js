import { RefusalError } from '../../API/errors';
import { postAnswers } from '../../API/interviewsApi';
import {
  hasPendingAnswers,
  saveAnswerResult,
} from '../../Core/Database/answerRepository';
import {
  refreshOwnerState,
  saveOwnerRefusal,
} from '../../Core/Database/ownerRepository';
import { deleteJob } from '../../Core/Database/syncJobRepository';
import { loadInterviewContent } from '../Interviews/loadInterviewContent';
import { buildAnswerBatches } from './requestBodies';
import { RestartError } from './RestartError';

export const createAnswersJob = ({ database }) => {
  const saveResults = (owner, batch, results) =>
    database.transaction(async executor => {
      const resultsById = new Map(results.map(result => [result.id, result]));
      for (const answer of batch) {
        await saveAnswerResult(executor, answer, resultsById.get(answer.id));
      }
      await refreshOwnerState(executor, owner);
    });

  const sendPendingAnswers = async (owner, client) => {
    const content = await loadInterviewContent(database, owner.id);
    if (!content) {
      return;
    }
    const { interview, form, answers } = content;
    const pendingAnswers = answers.filter(
      answer => answer.syncState === 'pending',
    );
    for (const batch of buildAnswerBatches(pendingAnswers, form.questions)) {
      const { results } = await postAnswers(client, interview.serverId, batch);
      await saveResults(owner, batch, results);
    }
  };

  const saveRefusal = (job, owner, refusal) =>
    database.transaction(async executor => {
      await saveOwnerRefusal(executor, owner, refusal);
      await refreshOwnerState(executor, owner);
      await deleteJob(executor, job.id);
    });

  return async (job, { client }) => {
    const owner = { type: 'interview', id: job.targetId };
    try {
      await sendPendingAnswers(owner, client);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      if (error.code === 'interview_not_found') {
        throw new RestartError(owner);
      }
      await saveRefusal(job, owner, error);
      return;
    }
    await database.transaction(async executor => {
      // An answer that was corrected during the request is still pending.
      if (!(await hasPendingAnswers(executor, owner.id))) {
        await deleteJob(executor, job.id);
      }
    });
  };
};

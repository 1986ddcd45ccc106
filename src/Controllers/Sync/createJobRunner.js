import { TransientError, UnauthorizedError } from '../../API/errors';
import { findJob, saveJobFailure } from '../../Core/Database/syncJobRepository';
import { setActiveItem } from '../../Redux/syncSlice';
import { computeBackoffMs } from './backoff';
import { createAnswersJob } from './createAnswersJob';
import { createMediaJob } from './createMediaJob';
import { createMetadataJobs } from './createMetadataJobs';
import { RestartError } from './RestartError';

const toLastError = error => {
  if (error instanceof TransientError) {
    return error.code;
  }
  if (error instanceof RestartError) {
    return 'restarted';
  }
  return error instanceof UnauthorizedError ? 'serverError' : 'storageError';
};

/** Returns `runJob(job, context)`, which runs one job and reschedules it if it fails. */
export const createJobRunner = dependencies => {
  const { services, store, database, jobQueue } = dependencies;
  const { sendInterview, sendPlant } = createMetadataJobs(dependencies);
  const handlers = {
    interview: sendInterview,
    answers: createAnswersJob(dependencies),
    plant: sendPlant,
    media: createMediaJob(dependencies),
  };

  const saveFailure = async (executor, jobId, error) => {
    const job = await findJob(executor, jobId);
    if (!job) {
      return;
    }
    if (error.missingOwner) {
      await jobQueue.restartOwner(executor, error.missingOwner);
    }
    const lastError = toLastError(error);
    const isFirstRestart =
      lastError === 'restarted' && job.lastError !== 'restarted';
    const nextAttemptAt = isFirstRestart
      ? 0
      : services.clock.getNow() + computeBackoffMs(job.attempts);
    await saveJobFailure(executor, job.id, { nextAttemptAt, lastError });
  };

  return async (job, context) => {
    const { targetType: type, targetId: id } = job;
    store.dispatch(setActiveItem({ type, id, sentBytes: 0 }));
    try {
      await handlers[type](job, context);
    } catch (error) {
      if (!store.getState().session.isExpired) {
        await database.transaction(executor =>
          saveFailure(executor, job.id, error),
        );
      }
    }
  };
};

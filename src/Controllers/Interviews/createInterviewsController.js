import { findCurrentForm } from '../../Core/Database/formRepository';
import {
  countInterviewsByState,
  findInterviewSummary,
  insertInterview,
  listInterviewSummaries,
} from '../../Core/Database/interviewRepository';
import { listByState, NO_LIMIT } from '../../Core/Database/paging';
import { unlinkPlants } from '../../Core/Database/plantRepository';
import { listVisibleQuestions } from '../../Core/Forms/skipLogic';
import { formatInstant } from '../../Core/time';
import { listInterviewOwners, withdrawConsent } from './withdrawConsent';

const STATE_ORDER = ['draft', 'complete', 'sending', 'refused'];

export const createInterviewsController = ({
  services: { clock, crypto },
  database,
  autosaver,
  jobQueue,
  media,
}) => {
  /** `consent` is {audio, photos, location}, or null if the form asks for none. */
  const createInterview = ({ formId, consent = null }) =>
    database.transaction(async executor => {
      const form = await findCurrentForm(executor, formId);
      if (!form) {
        throw new Error(`Form ${formId} has no current version on this phone`);
      }
      const id = crypto.createUuid();
      const startedAt = formatInstant(clock.getNow());
      await insertInterview(executor, {
        id,
        projectId: form.projectId,
        formId,
        formVersion: form.version,
        startedAt,
        consent: consent && { ...consent, recordedAt: startedAt },
        questionCount: listVisibleQuestions(form.questions, {}).length,
      });
      return id;
    });

  const listInterviews = ({ limit = NO_LIMIT } = {}) =>
    listByState(STATE_ORDER, limit, (state, stateLimit) =>
      listInterviewSummaries(database, state, stateLimit),
    );

  const releaseMedia = async interviewId => {
    await autosaver.flush();
    for (const owner of await listInterviewOwners(database, interviewId)) {
      await media.releaseOwner(owner);
    }
  };

  const deleteInterview = async (interviewId, { keepPlants = true } = {}) => {
    await releaseMedia(interviewId);
    const mediaIds = await database.transaction(async executor => {
      if (keepPlants) {
        await unlinkPlants(executor, interviewId);
      }
      const ids = [];
      for (const owner of await listInterviewOwners(executor, interviewId)) {
        ids.push(...(await jobQueue.deleteOwner(executor, owner)));
      }
      return ids;
    });
    await media.removeFiles(mediaIds);
  };

  const withdrawInterviewConsent = async (interviewId, material) => {
    if (material === 'audio') {
      await releaseMedia(interviewId);
    }
    const recordedAt = formatInstant(clock.getNow());
    const mediaIds = await database.transaction(executor =>
      withdrawConsent(executor, { interviewId, material, recordedAt }),
    );
    await media.removeFiles(mediaIds);
  };

  return {
    createInterview,
    listInterviews,
    deleteInterview,
    withdrawConsent: withdrawInterviewConsent,
    countInterviewsByState: () => countInterviewsByState(database),
    getInterviewSummary: interviewId =>
      findInterviewSummary(database, interviewId),
  };
};

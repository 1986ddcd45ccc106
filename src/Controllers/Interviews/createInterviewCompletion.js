import { saveOwnerIsOpen } from '../../Core/Database/ownerRepository';
import { listLinkedPlants } from '../../Core/Database/plantRepository';
import { createQuestionMap } from '../../Core/Forms/questionMap';
import { isPlantValid, listAnswerErrors } from '../../Core/Forms/validation';
import { updateInterviewEditor } from '../../Redux/interviewEditorSlice';
import { selectHasOpenTrack } from '../../Redux/recordingSlice';
import { CORRECTION_DELAY_MS } from '../Sync/createJobQueue';
import { loadInterviewContent } from './loadInterviewContent';

/** The two ways in which an interview stops being open: leaving it, and "Finish". */
export const createInterviewCompletion = ({
  store,
  database,
  autosaver,
  jobQueue,
  media,
}) => {
  const isReadyToSend = (owner, { form, values }) =>
    !selectHasOpenTrack(store.getState(), owner) &&
    listAnswerErrors(form.questions, values).length === 0;

  /** A finished interview is queued again if it is still valid, or becomes a draft. */
  const saveClosedInterview = async (executor, interviewId) => {
    const owner = { type: 'interview', id: interviewId };
    await saveOwnerIsOpen(executor, owner, false);
    const content = await loadInterviewContent(executor, interviewId);
    if (!content || content.interview.state === 'draft') {
      return;
    }
    if (content.interview.isAcknowledged || isReadyToSend(owner, content)) {
      await jobQueue.queueOwner(executor, owner, CORRECTION_DELAY_MS);
    } else {
      await jobQueue.revertOwnerToDraft(executor, owner);
    }
  };

  const showAnswerErrors = () => {
    const { interview, form, values, errors } =
      store.getState().interviewEditor;
    // An acknowledged interview is not validated again, apart from corrections.
    const errorEntries = interview.isAcknowledged
      ? Object.entries(errors)
      : listAnswerErrors(form.questions, values);
    store.dispatch(
      updateInterviewEditor({ errors: createQuestionMap(errorEntries) }),
    );
    return errorEntries.map(([questionId]) => questionId);
  };

  /** Completes the valid draft records, and returns the first invalid one. */
  const completePlants = async (executor, interviewId) => {
    const draftPlants = (await listLinkedPlants(executor, interviewId)).filter(
      plant => plant.state === 'draft',
    );
    for (const { id } of draftPlants.filter(isPlantValid)) {
      await jobQueue.completeOwner(executor, { type: 'plant', id });
    }
    return draftPlants.find(plant => !isPlantValid(plant));
  };

  const finishInterview = async owner => {
    const isSaved = await autosaver.flush();
    const [questionId] = showAnswerErrors();
    if (questionId !== undefined) {
      return { status: 'invalidAnswer', questionId };
    }
    if (!isSaved) {
      return { status: 'saveFailed' };
    }
    const invalidPlant = await database.transaction(executor =>
      completePlants(executor, owner.id),
    );
    if (invalidPlant) {
      return { status: 'invalidPlant', plantId: invalidPlant.id };
    }
    if (!(await media.releaseOwner(owner))) {
      return { status: 'saveFailed' };
    }
    await database.transaction(async executor => {
      await saveOwnerIsOpen(executor, owner, false);
      await jobQueue.completeOwner(executor, owner);
    });
    return { status: 'finished' };
  };

  return {
    saveClosedInterview,
    finishInterview: owner =>
      finishInterview(owner).catch(() => ({ status: 'saveFailed' })),
  };
};

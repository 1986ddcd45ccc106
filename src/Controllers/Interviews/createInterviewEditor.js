import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { findInterview } from '../../Core/Database/interviewRepository';
import {
  listOpenOwnerIds,
  saveOwnerIsOpen,
} from '../../Core/Database/ownerRepository';
import {
  clearInterviewEditor,
  updateInterviewDetails,
  updateInterviewEditor,
} from '../../Redux/interviewEditorSlice';
import { createAnswerEditor } from './createAnswerEditor';
import { createInterviewCompletion } from './createInterviewCompletion';
import { buildEditorState, selectLiveDetails } from './editorState';
import { loadInterviewContent } from './loadInterviewContent';

/** Opens, finishes and closes the one interview that is on screen. */
export const createInterviewEditor = dependencies => {
  const { store, database, autosaver } = dependencies;
  const completion = createInterviewCompletion(dependencies);
  const mutex = new Mutex();
  // Values of interviews that were closed while their save was failing.
  const unsavedValuesById = new Map();
  let answerEditor = null;

  const getOpenInterview = () => store.getState().interviewEditor.interview;

  const scheduleClose = interviewId =>
    autosaver.schedule(`isOpen:${interviewId}`, executor =>
      completion.saveClosedInterview(executor, interviewId),
    );

  const closeOpenInterview = async () => {
    if (answerEditor) {
      const { id } = answerEditor.owner;
      const { values } = store.getState().interviewEditor;
      answerEditor = null;
      scheduleClose(id);
      if (!(await autosaver.flush())) {
        unsavedValuesById.set(id, values);
      }
    }
    if (getOpenInterview()) {
      store.dispatch(clearInterviewEditor());
    }
  };

  /** Suspends its sending. Resolves to false if it has been sent or deleted. */
  const openInterview = id =>
    mutex.runExclusive(async () => {
      await closeOpenInterview();
      autosaver.schedule(`isOpen:${id}`, executor =>
        saveOwnerIsOpen(executor, { type: 'interview', id }, true),
      );
      if (await autosaver.flush()) {
        unsavedValuesById.clear();
      }
      const content = await loadInterviewContent(database, id);
      if (content) {
        const values = unsavedValuesById.get(id) ?? content.values;
        answerEditor = createAnswerEditor(dependencies, content);
        store.dispatch(
          updateInterviewEditor(buildEditorState({ ...content, values })),
        );
      }
      return content !== null;
    });

  /** Does nothing if another interview than `id` has been opened meanwhile. */
  const closeInterview = id =>
    mutex.runExclusive(async () => {
      if (id === undefined || id === getOpenInterview()?.id) {
        await closeOpenInterview();
      }
    });

  const flushChanges = () => {
    answerEditor?.validateChangedAnswers();
    return autosaver.flush();
  };

  const finishInterview = () =>
    mutex.runExclusive(async () => {
      if (!answerEditor) {
        return { status: 'finished' };
      }
      answerEditor.validateChangedAnswers();
      const result = await completion.finishInterview(answerEditor.owner);
      // A change that arrived while finishing is validated by the close.
      if (result.status === 'finished' && !autosaver.hasPendingWrites()) {
        answerEditor = null;
      }
      return result;
    });

  /** After a kill, only the first open interview is resumed. */
  const closeAbandonedInterviews = async () => {
    const [, ...abandonedIds] = await listOpenOwnerIds(database, 'interview');
    abandonedIds.forEach(scheduleClose);
    await autosaver.flush();
  };

  const reloadLiveDetails = async () => {
    const id = getOpenInterview()?.id;
    const interview = id && (await findInterview(database, id));
    if (interview && getOpenInterview()?.id === id) {
      const details = selectLiveDetails(interview);
      if (!isEqual(details, selectLiveDetails(getOpenInterview()))) {
        store.dispatch(updateInterviewDetails(details));
      }
    }
  };

  // A failed read leaves the previous details on screen until the next change.
  database.addListener(() => reloadLiveDetails().catch(() => {}));

  return {
    openInterview,
    closeInterview,
    closeAbandonedInterviews,
    flushChanges,
    finishInterview,
    changeAnswer: (questionId, value) =>
      answerEditor?.changeAnswer(questionId, value),
    focusQuestion: questionId => answerEditor?.focusQuestion(questionId),
  };
};

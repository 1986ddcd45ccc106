import isEqual from 'fast-deep-equal';

import { saveAnswer } from '../../Core/Database/answerRepository';
import {
  saveInterviewProgress,
  saveLastQuestionId,
} from '../../Core/Database/interviewRepository';
import { saveOwnerRefusal } from '../../Core/Database/ownerRepository';
import { getInformantCode, isAnswered } from '../../Core/Forms/answerValues';
import { createQuestionMap } from '../../Core/Forms/questionMap';
import {
  collectConditionSourceIds,
  computeProgress,
} from '../../Core/Forms/skipLogic';
import { findValueError } from '../../Core/Forms/validation';
import { formatInstant } from '../../Core/time';
import {
  setAnswerError,
  setAnswerValue,
} from '../../Redux/interviewEditorSlice';

/** Applies changes to the answers of the one interview that is open. */
export const createAnswerEditor = (
  { services: { clock, crypto }, store, autosaver, recording },
  { interview, form },
) => {
  const owner = { type: 'interview', id: interview.id };
  const questionsById = new Map(
    form.questions.map(question => [question.id, question]),
  );
  const conditionSourceIds = collectConditionSourceIds(form.questions);
  const unvalidatedQuestionIds = new Set();
  let lastQuestionId = interview.lastQuestionId;

  const getEditorState = () => store.getState().interviewEditor;

  const validateAnswer = questionId => {
    const error = findValueError(
      questionsById.get(questionId),
      getEditorState().values[questionId],
    );
    store.dispatch(setAnswerError({ questionId, error }));
  };

  /** Errors wait for the blur, because "-" and "2," are steps to a valid number. */
  const validateChangedAnswers = () => {
    unvalidatedQuestionIds.forEach(validateAnswer);
    unvalidatedQuestionIds.clear();
  };

  const focusQuestion = questionId => {
    if (questionId !== lastQuestionId) {
      lastQuestionId = questionId;
      autosaver.schedule(`lastQuestion:${owner.id}`, executor =>
        saveLastQuestionId(executor, owner.id, questionId),
      );
    }
  };

  const scheduleAnswerSave = (question, value, updatedAt) => {
    // An invalid correction stays refused instead of being sent.
    const staysRefused =
      interview.isAcknowledged && findValueError(question, value) !== null;
    const answer = {
      interviewId: owner.id,
      questionId: question.id,
      value,
      updatedAt,
      syncState: staysRefused ? 'refused' : 'pending',
      recordingPosition: isAnswered(value)
        ? recording.getPosition(owner.id)
        : null,
    };
    autosaver.schedule(`answer:${owner.id}:${question.id}`, executor =>
      saveAnswer(executor, { ...answer, id: crypto.createUuid() }),
    );
  };

  const scheduleProgressSave = updatedAt => {
    const { values, answeredCount, visibleQuestionIds } = getEditorState();
    const progress = {
      informantCode: getInformantCode(form, values),
      answeredCount,
      questionCount: visibleQuestionIds.length,
      updatedAt,
    };
    autosaver.schedule(`progress:${owner.id}`, async executor => {
      await saveInterviewProgress(executor, owner.id, progress);
      await saveOwnerRefusal(executor, owner, null);
    });
  };

  /** Most keystrokes change neither count nor visibility, and skip the form walk. */
  const computeProgressChange = (questionId, value) => {
    const { values, visibleQuestionIds } = getEditorState();
    if (
      !conditionSourceIds.has(questionId) &&
      isAnswered(values[questionId]) === isAnswered(value)
    ) {
      return null;
    }
    const progress = computeProgress(
      form.questions,
      createQuestionMap([...Object.entries(values), [questionId, value]]),
    );
    return isEqual(progress.visibleQuestionIds, visibleQuestionIds)
      ? { answeredCount: progress.answeredCount }
      : progress;
  };

  const changeAnswer = (questionId, value) => {
    const { errors, refusals } = getEditorState();
    if (interview.isAcknowledged && !refusals[questionId]) {
      return;
    }
    const progress = computeProgressChange(questionId, value);
    store.dispatch(setAnswerValue({ questionId, value, progress }));
    if (errors[questionId]) {
      validateAnswer(questionId);
    }
    unvalidatedQuestionIds.add(questionId);

    const updatedAt = formatInstant(clock.getNow());
    scheduleAnswerSave(questionsById.get(questionId), value, updatedAt);
    scheduleProgressSave(updatedAt);
    focusQuestion(questionId);
  };

  return { owner, changeAnswer, focusQuestion, validateChangedAnswers };
};

// Edits that add, move or remove whole questions.

import {
  createId,
  findBrokenCondition,
  getLabel,
  moveItem,
} from './definition.js';
import { formatMessage } from './dom.js';
import { limits, operatorsByType } from './settings.js';
import { announceText, showToast } from './toast.js';

const getQuestions = store => store.getState().definition.questions;

export const insertQuestion = (
  store,
  question,
  index,
  definitionPatch = {},
) => {
  const questions = getQuestions(store);
  if (questions.length >= limits.questionCount) {
    showToast(
      formatMessage('questionLimit', { count: limits.questionCount }),
      'danger',
    );
    return false;
  }
  return store.changeDefinition(
    { ...definitionPatch, questions: questions.toSpliced(index, 0, question) },
    { selectedId: question.id },
  );
};

export const duplicateQuestion = (store, id) =>
  insertQuestion(
    store,
    { ...store.getQuestion(id), id: createId('q'), section: null },
    store.getQuestionIndex(id) + 1,
  );

export const moveQuestion = (store, fromIndex, toIndex) => {
  const questions = getQuestions(store);
  const index = Math.max(0, Math.min(toIndex, questions.length - 1));
  if (
    index !== fromIndex &&
    store.changeDefinition({ questions: moveItem(questions, fromIndex, index) })
  ) {
    announceText(formatMessage('moved', { number: index + 1 }));
  }
};

export const deleteQuestion = (store, id) => {
  const { definition, deletedQuestions } = store.getState();
  const index = store.getQuestionIndex(id);
  const question = definition.questions[index];
  const questions = definition.questions.toSpliced(index, 1);
  // The section outlives its first question.
  if (question.section && questions[index] && !questions[index].section) {
    questions[index] = { ...questions[index], section: question.section };
  }
  const entry = {
    question,
    index,
    isInformantCode: definition.informantQuestionId === id,
  };
  const otherEntries = deletedQuestions.filter(item => item.question.id !== id);
  const isRestorable = Boolean(getLabel(question.label));
  const isDeleted = store.changeDefinition(
    { questions },
    {
      selectedId: null,
      deletedQuestions: isRestorable
        ? [entry, ...otherEntries]
        : deletedQuestions,
    },
  );
  if (isDeleted && isRestorable) {
    showToast(formatMessage('questionDeleted'), 'info');
  }
};

export const restoreQuestion = (
  store,
  { question, index, isInformantCode },
) => {
  const { questions, informantQuestionId } = store.getState().definition;
  const restoredQuestion = { ...question };
  const hasBrokenCondition = findBrokenCondition(
    [...questions.slice(0, index), question],
    operatorsByType,
  );
  if (hasBrokenCondition) {
    Object.assign(restoredQuestion, { visibleWhen: null, required: false });
  }
  const definitionPatch = {
    informantQuestionId:
      informantQuestionId ?? (isInformantCode ? question.id : null),
  };
  if (insertQuestion(store, restoredQuestion, index, definitionPatch)) {
    const nextQuestion = questions[index];
    if (
      nextQuestion?.section &&
      getLabel(nextQuestion.section) === getLabel(question.section)
    ) {
      store.changeQuestion(nextQuestion.id, { section: null });
    }
    const key = hasBrokenCondition
      ? 'restoredWithoutCondition'
      : 'questionRestored';
    showToast(formatMessage(key), hasBrokenCondition ? 'warning' : 'success');
  }
};

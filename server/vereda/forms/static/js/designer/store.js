// The designer's state. Every edit passes through `changeDefinition`, which refuses one
// that would break a condition.

import { canBeInformantCode, findBrokenCondition } from './definition.js';
import { formatMessage } from './dom.js';
import { operatorsByType } from './settings.js';
import { hideToast, showToast } from './toast.js';

/** The value of `selectedId` while the form's own settings are open. No question has this id. */
export const FORM_SETTINGS_ID = '';

const clearInvalidInformantQuestion = definition => {
  const question = definition.questions.find(
    ({ id }) => id === definition.informantQuestionId,
  );
  return question && canBeInformantCode(question)
    ? definition
    : { ...definition, informantQuestionId: null };
};

export const createStore = initialState => {
  let state = initialState;
  const listeners = [];

  const getQuestionIndex = id =>
    state.definition.questions.findIndex(item => item.id === id);

  const changeState = patch => {
    hideToast();
    const previousState = state;
    state = { ...state, ...patch };
    listeners.forEach(listener => listener(state, previousState));
  };

  /** Returns false, after explaining why, if the change is refused. */
  const changeDefinition = (patch, statePatch = {}) => {
    const definition = clearInvalidInformantQuestion({
      ...state.definition,
      ...patch,
    });
    const brokenCondition = findBrokenCondition(
      definition.questions,
      operatorsByType,
    );
    if (brokenCondition) {
      const numbers = {
        number: getQuestionIndex(brokenCondition.questionId) + 1,
        source: getQuestionIndex(brokenCondition.sourceId) + 1,
      };
      showToast(formatMessage('conditionWouldBreak', numbers), 'danger');
      return false;
    }
    changeState({ ...statePatch, definition });
    return true;
  };

  const changeQuestion = (id, patch) =>
    changeDefinition({
      questions: state.definition.questions.map(item =>
        item.id === id ? { ...item, ...patch } : item,
      ),
    });

  return {
    getState: () => state,
    getQuestionIndex,
    getQuestion: id => state.definition.questions[getQuestionIndex(id)],
    addListener: listener => listeners.push(listener),
    selectItem: selectedId => changeState({ selectedId }),
    changeDefinition,
    changeQuestion,
  };
};

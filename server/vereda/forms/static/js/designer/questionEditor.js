// The open card of one question.

import { createConditionsEditor } from './conditionsEditor.js';
import {
  createOption,
  createQuestion,
  isChoiceQuestion,
} from './definition.js';
import { cloneTemplate, formatMessage } from './dom.js';
import { createOptionsEditor } from './optionsEditor.js';
import {
  deleteQuestion,
  duplicateQuestion,
  insertQuestion,
  moveQuestion,
} from './questionActions.js';
import { createRangeEditor } from './rangeEditor.js';
import { appendTextMapFields, connectOptionalText } from './textMapFields.js';

const connectTypeMenu = (store, id, { type, typeSettings }) => {
  const renderTypeSettings = () => {
    const question = store.getQuestion(id);
    type.value = question.type;
    typeSettings.replaceChildren();
    if (isChoiceQuestion(question)) {
      typeSettings.append(createOptionsEditor(store, id));
    } else if (question.type === 'number') {
      typeSettings.append(createRangeEditor(store, id));
    }
  };
  type.addEventListener('change', () => {
    const { options } = store.getQuestion(id);
    const needsOptions =
      isChoiceQuestion({ type: type.value }) && options.length === 0;
    store.changeQuestion(id, {
      type: type.value,
      options: needsOptions ? [createOption(), createOption()] : options,
    });
    renderTypeSettings();
  });
  renderTypeSettings();
};

const connectActions = (store, id, parts) => {
  const getIndex = () => store.getQuestionIndex(id);
  const clickHandlers = {
    collapse: () => store.selectItem(null),
    duplicate: () => duplicateQuestion(store, id),
    remove: () => deleteQuestion(store, id),
    addBelow: () => insertQuestion(store, createQuestion(), getIndex() + 1),
  };
  Object.entries(clickHandlers).forEach(([name, handler]) =>
    parts[name].addEventListener('click', handler),
  );
  parts.position.addEventListener('change', () => {
    if (/^\d+$/.test(parts.position.value.trim())) {
      moveQuestion(store, getIndex(), Number(parts.position.value) - 1);
    }
    parts.position.value = getIndex() + 1;
    parts.position.scrollIntoView({ block: 'nearest' });
  });
};

export const createQuestionEditor = (store, id) => {
  const parts = cloneTemplate('question-editor');
  const { label, required } = store.getQuestion(id);

  appendTextMapFields(parts.labelFields, label, {
    onChange: value => store.changeQuestion(id, { label: value }),
  });
  parts.required.checked = required;
  parts.required.addEventListener('change', () =>
    store.changeQuestion(id, { required: parts.required.checked }),
  );
  for (const key of ['hint', 'section']) {
    connectOptionalText(parts, key, store.getQuestion(id)[key], value =>
      store.changeQuestion(id, { [key]: value }),
    );
  }
  connectTypeMenu(store, id, parts);
  connectActions(store, id, parts);

  const conditionsEditor = createConditionsEditor(store, id, () =>
    parts.conditionAdd.focus(),
  );
  parts.conditions.replaceWith(conditionsEditor.root);
  parts.conditionAdd.addEventListener('click', conditionsEditor.addCondition);

  let renderedOrder;
  const update = (question, index) => {
    parts.conditionAdd.hidden = index === 0 || Boolean(question.visibleWhen);
    const order = store
      .getState()
      .definition.questions.map(item => item.id)
      .join();
    if (order !== renderedOrder) {
      renderedOrder = order;
      parts.position.value = index + 1;
      parts.card.setAttribute(
        'aria-label',
        formatMessage('questionNumber', { number: index + 1 }),
      );
      conditionsEditor.renderRows();
    }
  };

  return {
    root: parts.root,
    focusTarget: parts.labelFields.querySelector('textarea'),
    update,
  };
};

import { getConditions } from './definition.js';
import {
  cloneTemplate,
  formatMessage,
  readNumber,
  setSelectOptions,
} from './dom.js';
import { listChoices, listQuestionEntries } from './questionText.js';
import { limits, operatorsByType } from './settings.js';

const OPERATOR_MESSAGE_KEYS = {
  multi: { isNot: 'doesNotInclude' },
  date: { greaterThan: 'isAfter', lessThan: 'isBefore' },
};

const getOperatorName = (type, operator) =>
  formatMessage(OPERATOR_MESSAGE_KEYS[type]?.[operator] ?? operator);

const createCondition = (
  source,
  operator = operatorsByType[source.type][0],
) => ({
  questionId: source.id,
  operator,
  value:
    operator === 'isAnswered' ? null : listChoices(source)?.[0]?.value ?? null,
});

const fillValueControl = ({ choice, input }, source, condition, onChange) => {
  const choices = listChoices(source);
  const hasValue = condition.operator !== 'isAnswered';
  choice.hidden = !hasValue || !choices;
  input.hidden = !hasValue || Boolean(choices);
  if (choices) {
    const entries = choices.map(({ text }, index) => [index, text]);
    setSelectOptions(
      choice,
      entries,
      choices.findIndex(({ value }) => value === condition.value),
    );
    choice.addEventListener('change', () =>
      onChange(choices[choice.selectedIndex].value),
    );
    return;
  }
  input.type = source.type;
  input.value = condition.value ?? '';
  if (source.type === 'date') {
    input.max = '9999-12-31';
  }
  input.addEventListener('input', () =>
    onChange(
      source.type === 'number' ? readNumber(input) : input.value.trim() || null,
    ),
  );
};

/** Returns the element, and `addCondition` and `renderRows` for the question's editor to call. */
export const createConditionsEditor = (store, questionId, onEmpty) => {
  const parts = cloneTemplate('conditions');

  const getCurrentConditions = () =>
    getConditions(store.getQuestion(questionId));
  const listEarlierQuestions = () =>
    store
      .getState()
      .definition.questions.slice(0, store.getQuestionIndex(questionId));

  const saveConditions = conditions =>
    store.changeQuestion(questionId, {
      visibleWhen:
        conditions.length > 0 ? { match: parts.match.value, conditions } : null,
    });

  const changeCondition = (index, patch) => {
    const conditions = getCurrentConditions();
    saveConditions(conditions.with(index, { ...conditions[index], ...patch }));
  };

  const renderAndFocus = (index, partName) => {
    renderRows();
    parts.list.children[index]
      .querySelector(`[data-part="${partName}"]`)
      .focus();
  };

  const createRow = (condition, index, sourceEntries) => {
    const row = cloneTemplate('condition');
    const source = store.getQuestion(condition.questionId);
    const operators = operatorsByType[source.type];
    const operatorEntries = operators.map(item => [
      item,
      getOperatorName(source.type, item),
    ]);
    setSelectOptions(row.source, sourceEntries, source.id);
    setSelectOptions(row.operator, operatorEntries, condition.operator);
    fillValueControl(row, source, condition, value =>
      changeCondition(index, { value }),
    );

    row.source.addEventListener('change', () => {
      changeCondition(
        index,
        createCondition(store.getQuestion(row.source.value)),
      );
      renderAndFocus(index, 'source');
    });
    row.operator.addEventListener('change', () => {
      const defaults = createCondition(source, row.operator.value);
      const keptValue =
        defaults.operator === 'isAnswered'
          ? null
          : getCurrentConditions()[index].value;
      changeCondition(index, {
        ...defaults,
        value: keptValue ?? defaults.value,
      });
      renderAndFocus(index, 'operator');
    });
    row.remove.addEventListener('click', () => {
      saveConditions(getCurrentConditions().toSpliced(index, 1));
      renderRows();
      if (parts.root.hidden) {
        onEmpty();
      } else {
        parts.add.focus();
      }
    });
    return row.root;
  };

  const renderRows = () => {
    const conditions = getCurrentConditions();
    const sourceEntries = listQuestionEntries(listEarlierQuestions());
    parts.list.replaceChildren(
      ...conditions.map((item, index) => createRow(item, index, sourceEntries)),
    );
    parts.root.hidden = conditions.length === 0;
    parts.match.hidden = conditions.length < 2;
    parts.add.disabled = conditions.length >= limits.conditionCount;
  };

  const addCondition = () => {
    const conditions = getCurrentConditions();
    saveConditions([
      ...conditions,
      createCondition(listEarlierQuestions().at(-1)),
    ]);
    renderAndFocus(conditions.length, 'source');
  };

  parts.match.value = store.getQuestion(questionId).visibleWhen?.match ?? 'all';
  parts.match.addEventListener('change', () =>
    saveConditions(getCurrentConditions()),
  );
  parts.add.addEventListener('click', addCondition);
  return { root: parts.root, addCondition, renderRows };
};

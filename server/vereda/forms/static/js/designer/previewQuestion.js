// One question as the phone shows it, with working controls.

import { getLabel } from './definition.js';
import { cloneTemplate, formatMessage, readNumber } from './dom.js';
import { getQuestionLabel, listChoices } from './questionText.js';
import { previewTexts } from './settings.js';

const MAX_INLINE_CHOICE_COUNT = 8;

const createTypedControl = (question, answer, onAnswer) => {
  const { root } = cloneTemplate(
    question.type === 'text' ? 'preview-text' : 'preview-input',
  );
  if (question.type !== 'text') {
    root.type = question.type;
  }
  if (question.type === 'number') {
    root.min = question.minimum ?? '';
    root.max = question.maximum ?? '';
    root.step = question.wholeNumber ? 1 : 'any';
  }
  root.value = answer ?? '';
  root.addEventListener('input', () =>
    onAnswer(question.type === 'number' ? readNumber(root) : root.value),
  );
  return root;
};

const createChoiceControl = (question, choices, answer, onAnswer) => {
  const { root, list, showAll } = cloneTemplate('preview-choices');
  const isMultiple = question.type === 'multi';
  let selectedValues = [answer ?? []].flat();

  const createChoice = ({ value, text }) => {
    const choice = cloneTemplate('preview-choice');
    choice.text.textContent = text;
    choice.input.type = isMultiple ? 'checkbox' : 'radio';
    choice.input.name = question.id;
    choice.input.checked = selectedValues.includes(value);
    choice.input.addEventListener('change', () => {
      const otherValues = isMultiple
        ? selectedValues.filter(item => item !== value)
        : [];
      selectedValues = choice.input.checked
        ? [...otherValues, value]
        : otherValues;
      onAnswer(isMultiple ? selectedValues : value);
    });
    return choice.root;
  };

  list.classList.toggle('is-inline', question.type === 'bool');
  list.append(...choices.slice(0, MAX_INLINE_CHOICE_COUNT).map(createChoice));
  showAll.hidden = choices.length <= MAX_INLINE_CHOICE_COUNT;
  showAll.textContent = formatMessage('showAllOptions', {
    count: choices.length,
  });
  showAll.addEventListener('click', () => {
    list.append(...choices.slice(MAX_INLINE_CHOICE_COUNT).map(createChoice));
    list.children[MAX_INLINE_CHOICE_COUNT].control.focus();
    showAll.hidden = true;
  });
  return root;
};

export const createPreviewQuestion = (question, language, answer, onAnswer) => {
  const parts = cloneTemplate('preview-question');
  const choices = listChoices(question, language);
  const control = choices
    ? createChoiceControl(question, choices, answer, onAnswer)
    : createTypedControl(question, answer, onAnswer);
  parts.label.textContent = getQuestionLabel(question, language);
  parts.hint.textContent = getLabel(question.hint, language);
  parts.required.textContent = question.required
    ? previewTexts[language].required
    : '';
  control.setAttribute('aria-label', parts.label.textContent);
  parts.root.append(control);
  return { ...parts, question };
};

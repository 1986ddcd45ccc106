// The closed card of one question.

import { getLabel, listMissingQuestionLanguages } from './definition.js';
import { cloneTemplate, formatMessage, setText } from './dom.js';
import { getQuestionLabel } from './questionText.js';
import { pageLanguage, typeNames } from './settings.js';

export const showMissingLanguages = (tag, missingLanguages) => {
  tag.hidden = missingLanguages.length === 0;
  const codes = missingLanguages.join(', ').toUpperCase();
  setText(tag, formatMessage('missingLanguages', { codes }));
};

export const createQuestionRow = (store, id) => {
  const parts = cloneTemplate('question-row');
  let renderedQuestion;
  parts.summary.addEventListener('click', () => store.selectItem(id));

  const update = (question, index) => {
    setText(parts.number, String(index + 1));
    parts.informantCode.hidden =
      store.getState().definition.informantQuestionId !== id;
    if (question === renderedQuestion) {
      return;
    }
    renderedQuestion = question;
    parts.section.textContent = getLabel(question.section, pageLanguage);
    parts.section.hidden = !parts.section.textContent;
    parts.label.textContent = getQuestionLabel(question);
    parts.type.textContent = typeNames[question.type];
    parts.required.hidden = !question.required;
    parts.conditional.hidden = !question.visibleWhen;
    showMissingLanguages(parts.missing, listMissingQuestionLanguages(question));
  };

  return { root: parts.root, focusTarget: parts.summary, update };
};

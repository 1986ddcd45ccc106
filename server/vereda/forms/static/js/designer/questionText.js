// Short descriptions of questions, in the language of the page.

import { getLabel, isChoiceQuestion } from './definition.js';
import { formatMessage } from './dom.js';
import { pageLanguage, previewTexts } from './settings.js';

const MAX_MENU_LABEL_LENGTH = 80;

export const getQuestionLabel = (question, language = pageLanguage) =>
  getLabel(question.label, language) || formatMessage('untitledQuestion');

/** Returns `[id, text]` pairs for a menu. Numbers count every question, listed or not. */
export const listQuestionEntries = (questions, isListed = () => true) =>
  questions.flatMap((question, index) =>
    isListed(question)
      ? [
          [
            question.id,
            `${index + 1}. ${getQuestionLabel(question).slice(
              0,
              MAX_MENU_LABEL_LENGTH,
            )}`,
          ],
        ]
      : [],
  );

/** Returns `{value, text}` for each possible answer, or null if the answer is typed. */
export const listChoices = (question, language = pageLanguage) => {
  if (question.type === 'bool') {
    return [
      { value: true, text: previewTexts[language].yes },
      { value: false, text: previewTexts[language].no },
    ];
  }
  if (!isChoiceQuestion(question)) {
    return null;
  }
  return question.options.map((option, index) => ({
    value: option.id,
    text:
      getLabel(option.label, language) ||
      formatMessage('untitledOption', { number: index + 1 }),
  }));
};

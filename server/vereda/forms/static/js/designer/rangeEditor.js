import { cloneTemplate, readNumber } from './dom.js';

export const createRangeEditor = (store, questionId) => {
  const { root, minimum, maximum, wholeNumber, error } = cloneTemplate('range');
  const question = store.getQuestion(questionId);
  minimum.value = question.minimum ?? '';
  maximum.value = question.maximum ?? '';
  wholeNumber.checked = question.wholeNumber;

  const showRangeError = () => {
    const isInverted = minimum.valueAsNumber > maximum.valueAsNumber;
    error.hidden = !isInverted;
    maximum.setAttribute('aria-invalid', isInverted);
  };

  root.addEventListener('input', () => {
    showRangeError();
    store.changeQuestion(questionId, {
      minimum: readNumber(minimum),
      maximum: readNumber(maximum),
      wholeNumber: wholeNumber.checked,
    });
  });
  showRangeError();
  return root;
};

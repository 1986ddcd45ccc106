import { parseNumber } from './numbers';

/** Blank text and an empty selection are unanswered; false is an answer. */
export const isAnswered = value => {
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  if (Array.isArray(value)) {
    return value.length > 0;
  }
  return value !== null && value !== undefined;
};

/**
 * Converts a stored value to the API's type. The phone stores a number answer
 * as typed, so that an input error survives until the user corrects it.
 */
export const toApiValue = (question, value) => {
  if (!isAnswered(value)) {
    return null;
  }
  return question.type === 'number' ? parseNumber(value) ?? value : value;
};

export const getInformantCode = (form, values) => {
  const value = values[form.informantQuestionId];
  return isAnswered(value) ? String(value).trim() : null;
};

const MAX_TEXT_LENGTH = 50000;

const isOptionId = (value, question) =>
  question.options.some(option => option.id === value);

const isCalendarDate = value =>
  typeof value === 'string' && new Date(value).toJSON()?.slice(0, 10) === value;

const VALUE_CHECKS = {
  text: value => typeof value === 'string' && value.length <= MAX_TEXT_LENGTH,
  number: (value, question) =>
    question.wholeNumber ? Number.isInteger(value) : Number.isFinite(value),
  single: isOptionId,
  multi: (value, question) =>
    Array.isArray(value) && value.every(id => isOptionId(id, question)),
  date: isCalendarDate,
  bool: value => typeof value === 'boolean',
};

const isOutOfRange = (value, { type, minimum, maximum }) =>
  type === 'number' &&
  (value < (minimum ?? -Infinity) || value > (maximum ?? Infinity));

/** Returns the refusal code for an answer given under `form`, or null. */
export const findRefusalCode = ({ questionId, value }, form, currentForm) => {
  const question = form.questions.find(({ id }) => id === questionId);
  if (!question) {
    return 'unknown_question';
  }
  if (!currentForm.questions.some(({ id }) => id === questionId)) {
    return 'question_deleted';
  }
  if (!VALUE_CHECKS[question.type](value, question)) {
    return 'invalid_value';
  }
  return isOutOfRange(value, question) ? 'out_of_range' : null;
};

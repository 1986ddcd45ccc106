import * as yup from 'yup';

import { MAX_TEXT_LENGTH } from '../limits';
import { isAnswered } from './answerValues';
import { isAmbiguousNumber, parseNumber } from './numbers';
import { listVisibleQuestions } from './skipLogic';

// Each message is an object {code, ...parameters} that a screen translates.
const REQUIRED_ERROR = { code: 'required' };

const textSchema = yup
  .string()
  .max(MAX_TEXT_LENGTH, { code: 'tooLong', maximum: MAX_TEXT_LENGTH });

const createNumberSchema = ({ minimum, maximum, wholeNumber }) => {
  const schema = yup
    .number()
    .transform((_, text) => parseNumber(text) ?? NaN)
    .typeError(({ originalValue }) => ({
      code: isAmbiguousNumber(originalValue) ? 'ambiguousNumber' : 'notNumber',
    }))
    .min(minimum ?? -Infinity, { code: 'belowMinimum', minimum })
    .max(maximum ?? Infinity, { code: 'aboveMaximum', maximum });
  return wholeNumber ? schema.integer({ code: 'notWholeNumber' }) : schema;
};

const findSchemaError = (schema, value) => {
  try {
    schema.validateSync(value, { disableStackTrace: true });
    return null;
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    return error.errors[0];
  }
};

/** Returns what is wrong with a given value; an unanswered question has no error. */
export const findValueError = (question, value) => {
  if (!isAnswered(value)) {
    return null;
  }
  if (question.type === 'number') {
    return findSchemaError(createNumberSchema(question), value);
  }
  return question.type === 'text' ? findSchemaError(textSchema, value) : null;
};

export const findAnswerError = (question, value) =>
  question.required && !isAnswered(value)
    ? REQUIRED_ERROR
    : findValueError(question, value);

/** Returns [questionId, error] pairs for the visible questions, in form order. */
export const listAnswerErrors = (questions, values) =>
  listVisibleQuestions(questions, values)
    .map(question => [
      question.id,
      findAnswerError(question, values[question.id]),
    ])
    .filter(([, error]) => error);

const plantSchema = yup.object({
  collected: yup.boolean(),
  permitNumber: yup.string().when('collected', {
    is: true,
    then: schema => schema.trim().required(REQUIRED_ERROR),
  }),
});

/** Returns the errors of a plant record by field name. */
export const findPlantErrors = ({ collected, permitNumber }) => {
  const error = findSchemaError(plantSchema, { collected, permitNumber });
  return error ? { permitNumber: error } : {};
};

export const isPlantValid = plant =>
  Object.keys(findPlantErrors(plant)).length === 0;

import { listVisibleQuestions } from '../../../src/Core/Forms/skipLogic';
import vector from '../../../test-vectors/skip-logic.json';

// The phone stores a number answer as the typed text.
const toStoredValues = answers =>
  Object.fromEntries(
    Object.entries(answers).map(([questionId, value]) => [
      questionId,
      typeof value === 'number' ? String(value).replace('.', ',') : value,
    ]),
  );

describe('listVisibleQuestions', () => {
  it.each(vector.cases)(
    'agrees with the shared test vector for $name',
    ({ questions, answers, visibleQuestionIds }) => {
      const visibleQuestions = listVisibleQuestions(
        questions,
        toStoredValues(answers),
      );
      expect(visibleQuestions.map(({ id }) => id)).toEqual(visibleQuestionIds);
    },
  );
});

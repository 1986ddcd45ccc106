import { findVisibleQuestionIds } from '../../server/vereda/forms/static/js/designer/skipLogic';
import { cases } from '../../test-vectors/skip-logic.json';

describe("the form designer's preview", () => {
  it.each(cases)(
    'shows the expected questions for: $name',
    ({ questions, answers, visibleQuestionIds }) => {
      const visibleIds = findVisibleQuestionIds(
        questions,
        new Map(Object.entries(answers)),
      );

      expect([...visibleIds]).toEqual(visibleQuestionIds);
    },
  );
});

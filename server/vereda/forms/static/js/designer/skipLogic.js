// Evaluates conditions for the preview. test-vectors/skip-logic.json keeps it equal to the app.

export const isAnswered = answer =>
  [answer ?? ''].flat().some(value => String(value).trim() !== '');

const evaluateCondition = ({ operator, value }, answer) => {
  if (!isAnswered(answer)) {
    return operator === 'isNot';
  }
  const isMatch = [typeof answer === 'string' ? answer.trim() : answer]
    .flat()
    .includes(value);
  return {
    is: isMatch,
    includes: isMatch,
    isNot: !isMatch,
    greaterThan: answer > value,
    lessThan: answer < value,
    isAnswered: true,
  }[operator];
};

/** `answers` is a Map by question id. A hidden question counts as unanswered. */
export const findVisibleQuestionIds = (questions, answers) => {
  const visibleIds = new Set();
  const isSatisfied = condition =>
    evaluateCondition(
      condition,
      visibleIds.has(condition.questionId)
        ? answers.get(condition.questionId)
        : null,
    );
  for (const { id, visibleWhen } of questions) {
    const { match, conditions = [] } = visibleWhen ?? {};
    if (
      match === 'any'
        ? conditions.some(isSatisfied)
        : conditions.every(isSatisfied)
    ) {
      visibleIds.add(id);
    }
  }
  return visibleIds;
};

import { isAnswered, toApiValue } from './answerValues';

const isEqual = (answer, operand) =>
  Array.isArray(answer) ? answer.includes(operand) : answer === operand;

// Dates are YYYY-MM-DD strings, whose text order is their calendar order.
const isComparable = (answer, operand) => typeof answer === typeof operand;

const OPERATORS = {
  is: isEqual,
  isNot: (answer, operand) => !isEqual(answer, operand),
  includes: isEqual,
  greaterThan: (answer, operand) =>
    isComparable(answer, operand) && answer > operand,
  lessThan: (answer, operand) =>
    isComparable(answer, operand) && answer < operand,
  isAnswered,
};

const isRuleSatisfied = ({ match, conditions }, getAnswer) => {
  const isSatisfied = ({ questionId, operator, value }) =>
    OPERATORS[operator](getAnswer(questionId), value);
  return match === 'any'
    ? conditions.some(isSatisfied)
    : conditions.every(isSatisfied);
};

/** A hidden question counts as unanswered in the conditions that follow it. */
export const listVisibleQuestions = (questions, values) => {
  const visibleQuestions = new Map();
  const getAnswer = questionId => {
    const question = visibleQuestions.get(questionId);
    const answer = question && toApiValue(question, values[questionId]);
    return typeof answer === 'string' ? answer.trim() : answer;
  };
  for (const question of questions) {
    const rule = question.visibleWhen;
    if (!rule || isRuleSatisfied(rule, getAnswer)) {
      visibleQuestions.set(question.id, question);
    }
  }
  return [...visibleQuestions.values()];
};

/** Returns the ids of the questions whose answers can show or hide another. */
export const collectConditionSourceIds = questions =>
  new Set(
    questions
      .flatMap(question => question.visibleWhen?.conditions ?? [])
      .map(condition => condition.questionId),
  );

export const computeProgress = (questions, values) => {
  const visibleQuestionIds = listVisibleQuestions(questions, values).map(
    question => question.id,
  );
  return {
    visibleQuestionIds,
    answeredCount: visibleQuestionIds.filter(id => isAnswered(values[id]))
      .length,
  };
};

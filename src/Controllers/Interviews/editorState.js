import { createQuestionMap } from '../../Core/Forms/questionMap';
import { computeProgress } from '../../Core/Forms/skipLogic';
import { findValueError } from '../../Core/Forms/validation';

/** The fields that other controllers can change while the interview is open. */
export const selectLiveDetails = ({ lat, lon, accuracyM, consent }) => ({
  lat,
  lon,
  accuracyM,
  consent,
});

const collectValueErrors = (questions, values) =>
  createQuestionMap(
    questions
      .map(question => [
        question.id,
        findValueError(question, values[question.id]),
      ])
      .filter(([, error]) => error),
  );

const collectRefusals = answers =>
  createQuestionMap(
    answers
      .filter(answer => answer.refusalCode !== null)
      .map(answer => [
        answer.questionId,
        { code: answer.refusalCode, reason: answer.refusalReason },
      ]),
  );

export const buildEditorState = ({ interview, form, answers, values }) => ({
  interview: {
    id: interview.id,
    projectId: interview.projectId,
    state: interview.state,
    startedAt: interview.startedAt,
    lastQuestionId: interview.lastQuestionId,
    isAcknowledged: interview.isAcknowledged,
    ...selectLiveDetails(interview),
  },
  // Redux Toolkit would otherwise walk and freeze every label of every question.
  form: Object.freeze(form),
  values,
  errors: collectValueErrors(form.questions, values),
  refusals: collectRefusals(answers),
  ...computeProgress(form.questions, values),
});

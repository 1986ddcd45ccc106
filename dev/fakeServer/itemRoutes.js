import { findRefusalCode } from './answerRules';
import { ApiError, createJsonResponse, describeCode } from './responses';
import {
  findCurrentForm,
  findFormVersion,
  getOwnItem,
  isStale,
  requireNotDeleted,
  requireProjectAccess,
} from './state';

const upsertItem = ({ user, body }, table, defaults) => {
  const stored = table.get(body.id);
  if (
    stored &&
    (stored.authorId !== user.id || stored.projectId !== body.projectId)
  ) {
    throw new ApiError('id_conflict');
  }
  if (!isStale(body, stored)) {
    table.set(body.id, { ...defaults, ...stored, ...body, authorId: user.id });
  }
  return createJsonResponse({ serverId: body.id });
};

const getInterview = (context, id) =>
  getOwnItem(context, context.state.interviews, id, 'interview_not_found');

export const saveInterview = context => {
  const { state, body } = context;
  requireProjectAccess(state, body.projectId);
  requireNotDeleted(state, body.id);
  if (!findFormVersion(state, body)) {
    throw new ApiError('form_not_found');
  }
  return upsertItem(context, state.interviews, { answers: {} });
};

const findRefusal = (state, interview, answer) => {
  const stored = interview.answers[answer.questionId];
  const isRepeat =
    JSON.stringify(stored?.value) === JSON.stringify(answer.value);
  if (answer.value === null || isRepeat) {
    return null;
  }
  const code = findRefusalCode(
    answer,
    findFormVersion(state, interview),
    findCurrentForm(state, interview.formId),
  );
  return code
    ? { code, reason: describeCode(code) }
    : state.refusalsByQuestionId.get(answer.questionId);
};

export const saveAnswers = (context, interviewId) => {
  const interview = getInterview(context, interviewId);
  const results = context.body.answers.map(answer => {
    const { id, questionId } = answer;
    const refusal = findRefusal(context.state, interview, answer);
    if (refusal) {
      return { id, status: 'refused', ...refusal };
    }
    if (!isStale(answer, interview.answers[questionId])) {
      interview.answers[questionId] = answer;
    }
    return { id, status: 'accepted', code: null, reason: null };
  });
  return createJsonResponse({ results });
};

export const savePlant = context => {
  const { state, body } = context;
  requireProjectAccess(state, body.projectId);
  requireNotDeleted(state, body.id);
  if (body.interviewId) {
    getInterview(context, body.interviewId);
  }
  if (body.collected && !body.permitNumber?.trim()) {
    throw new ApiError('permit_required');
  }
  return upsertItem(context, state.plants);
};

import { listAnswers } from '../../Core/Database/answerRepository';
import { findForm } from '../../Core/Database/formRepository';
import { findInterview } from '../../Core/Database/interviewRepository';
import { createQuestionMap } from '../../Core/Forms/questionMap';

/** Loads an interview with its own form version and answers; null if it is gone. */
export const loadInterviewContent = async (executor, interviewId) => {
  const interview = await findInterview(executor, interviewId);
  if (!interview) {
    return null;
  }
  const answers = await listAnswers(executor, interviewId);
  return {
    interview,
    form: await findForm(executor, interview.formId, interview.formVersion),
    answers,
    values: createQuestionMap(
      answers.map(answer => [answer.questionId, answer.value]),
    ),
  };
};

import * as yup from 'yup';

import { createConfirmationSchema } from './responses';

/** @typedef {import('./schema').components['schemas']} Schemas */

const refusalTextSchema = yup
  .string()
  .nullable()
  .when('status', { is: 'refused', then: schema => schema.required() });

const resultSchema = yup.object({
  id: yup.string().required(),
  status: yup.string().required().oneOf(['accepted', 'refused']),
  code: refusalTextSchema,
  reason: refusalTextSchema,
});

const createResultsSchema = answers =>
  yup
    .object({
      results: yup
        .array(resultSchema)
        .required()
        .test('covers-every-answer', results => {
          const resultIds = new Set(
            Array.isArray(results) ? results.map(result => result?.id) : [],
          );
          return answers.every(answer => resultIds.has(answer.id));
        }),
    })
    .required();

/**
 * @param {Schemas['Interview']} interview
 * @returns {Promise<Schemas['Confirmation']>}
 */
export const postInterview = (client, interview) =>
  client.request({
    method: 'POST',
    url: '/interviews',
    data: interview,
    schema: createConfirmationSchema(interview.id),
  });

/**
 * @param {Schemas['Answer'][]} answers
 * @returns {Promise<Schemas['AnswerResults']>}
 */
export const postAnswers = (client, serverId, answers) =>
  client.request({
    method: 'POST',
    url: `/interviews/${serverId}/answers`,
    data: { answers },
    schema: createResultsSchema(answers),
  });

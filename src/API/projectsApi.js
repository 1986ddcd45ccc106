import * as yup from 'yup';

/** @typedef {import('./schema').components['schemas']} Schemas */

const projectsSchema = yup
  .array(
    yup.object({
      id: yup.string().required(),
      name: yup.string().defined(),
      role: yup.string().required(),
      formsVersion: yup.number().required(),
    }),
  )
  .required();

const formsSchema = yup
  .array(
    yup.object({
      id: yup.string().required(),
      version: yup.number().required(),
      title: yup.object().required(),
      questions: yup.array().required(),
    }),
  )
  .required();

/** @returns {Promise<Schemas['Project'][]>} */
export const fetchProjects = client =>
  client.request({ url: '/projects', schema: projectsSchema });

/** @returns {Promise<Schemas['Form'][]>} */
export const fetchForms = (client, projectId) =>
  client.request({
    url: `/projects/${encodeURIComponent(projectId)}/forms`,
    schema: formsSchema,
  });

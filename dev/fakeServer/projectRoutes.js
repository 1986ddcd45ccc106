import { createJsonResponse } from './responses';
import {
  findCurrentForm,
  listAccessibleProjects,
  requireProjectAccess,
} from './state';

export const listProjects = ({ state, user }) =>
  createJsonResponse(
    listAccessibleProjects(state).map(project => ({
      ...project,
      role: user.role,
    })),
  );

export const listForms = ({ state }, projectId) => {
  requireProjectAccess(state, projectId);
  return createJsonResponse(
    state.formVersions.filter(
      form =>
        form.projectId === projectId &&
        form === findCurrentForm(state, form.id),
    ),
  );
};

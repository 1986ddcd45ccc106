import { randomUUID } from 'node:crypto';

import { ApiError } from './responses';

export const copyJson = value => JSON.parse(JSON.stringify(value));

/** What phones have sent, by id. */
export const createItemTables = () => ({
  interviews: new Map(),
  plants: new Map(),
  media: new Map(),
});

export const createState = ({ accounts, projects, redirectUri }) => ({
  redirectUri,
  users: accounts.map(account => ({ ...account, id: randomUUID() })),
  projects: copyJson(projects).map(({ forms, ...project }) => ({
    useCategories: [],
    ...project,
  })),
  // Oldest first, so a form's last entry is its current version.
  formVersions: copyJson(projects.flatMap(project => project.forms)),
  sessionsByRefreshToken: new Map(),
  sessionsByAccessToken: new Map(),
  revokedProjectIds: new Set(),
  deletedIds: new Set(),
  refusalsByQuestionId: new Map(),
  ...createItemTables(),
});

export const findCurrentForm = (state, formId) =>
  state.formVersions.findLast(form => form.id === formId);

export const findFormVersion = (state, { projectId, formId, formVersion }) =>
  state.formVersions.find(
    form =>
      form.id === formId &&
      form.projectId === projectId &&
      form.version === formVersion,
  );

export const listAccessibleProjects = state =>
  state.projects.filter(project => !state.revokedProjectIds.has(project.id));

export const requireProjectAccess = (state, projectId) => {
  if (!listAccessibleProjects(state).some(({ id }) => id === projectId)) {
    throw new ApiError('access_revoked');
  }
};

export const requireNotDeleted = (state, ...ids) => {
  if (ids.some(id => state.deletedIds.has(id))) {
    throw new ApiError('deleted');
  }
};

/** Returns the user's writable item of `table`, or throws notFoundCode. */
export const getOwnItem = ({ state, user }, table, id, notFoundCode) => {
  requireNotDeleted(state, id);
  const item = table.get(id);
  if (item?.authorId !== user.id) {
    throw new ApiError(notFoundCode);
  }
  requireProjectAccess(state, item.projectId);
  return item;
};

export const isStale = (received, stored) =>
  stored !== undefined && (received.revision ?? 0) < (stored.revision ?? 0);

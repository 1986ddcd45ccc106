import { Mutex } from 'async-mutex';

import { fetchForms, fetchProjects } from '../API/projectsApi';
import {
  deleteUnusedForms,
  listCurrentForms,
  saveCurrentForms,
} from '../Core/Database/formRepository';
import {
  deleteUnusedProjects,
  listAvailableProjects,
  saveAvailableProjects,
} from '../Core/Database/projectRepository';
import { findSetting, saveSetting } from '../Core/Database/settingRepository';
import { formatInstant } from '../Core/time';
import { updateFormsStatus } from '../Redux/formsSlice';
import { selectCanCallApi } from '../Redux/sessionSlice';

export const createFormsController = ({
  services: { clock },
  store,
  database,
  apiClient,
  credentials,
}) => {
  const mutex = new Mutex();
  let isCheckQueued = false;

  const selectChangedProjects = async projects => {
    const storedProjects = await listAvailableProjects(database);
    const storedVersions = new Map(
      storedProjects.map(project => [project.id, project.formsVersion]),
    );
    return projects.filter(
      project => storedVersions.get(project.id) !== project.formsVersion,
    );
  };

  const saveDownload = async (executor, { projects, formsByProjectId }) => {
    await saveAvailableProjects(executor, projects);
    for (const [projectId, forms] of formsByProjectId) {
      await saveCurrentForms(executor, projectId, forms);
    }
    await deleteUnusedForms(executor);
    await deleteUnusedProjects(executor);
  };

  /** Replaces projects and forms in one transaction, or throws and changes nothing. */
  const downloadForms = ({ isChangedOnly = false } = {}) =>
    mutex.runExclusive(async () => {
      const { refreshToken } = credentials.getSession();
      const projects = await fetchProjects(apiClient);
      const projectsToDownload = isChangedOnly
        ? await selectChangedProjects(projects)
        : projects;
      const formsByProjectId = new Map();
      for (const { id } of projectsToDownload) {
        formsByProjectId.set(id, await fetchForms(apiClient, id));
      }
      const refreshedAt = formatInstant(clock.getNow());
      await database.transaction(async executor => {
        if (credentials.getSession().refreshToken !== refreshToken) {
          throw new Error('The session changed while forms were downloading');
        }
        await saveDownload(executor, { projects, formsByProjectId });
        await saveSetting(executor, 'formsRefreshedAt', refreshedAt);
      });
      store.dispatch(
        updateFormsStatus({ refreshedAt, hasRefreshFailed: false }),
      );
    });

  const refreshForms = async () => {
    store.dispatch(
      updateFormsStatus({ isRefreshing: true, hasRefreshFailed: false }),
    );
    try {
      await downloadForms();
    } catch {
      store.dispatch(updateFormsStatus({ hasRefreshFailed: true }));
    } finally {
      store.dispatch(updateFormsStatus({ isRefreshing: false }));
    }
  };

  /** Downloads what has changed. A failure is silent: the stored forms still work. */
  const checkForUpdates = async () => {
    if (selectCanCallApi(store.getState()) && !isCheckQueued) {
      isCheckQueued = true;
      await mutex.waitForUnlock();
      isCheckQueued = false;
      await downloadForms({ isChangedOnly: true }).catch(() => {});
    }
  };

  const loadFormsStatus = async () => {
    const refreshedAt = await findSetting(database, 'formsRefreshedAt');
    store.dispatch(updateFormsStatus({ refreshedAt }));
  };

  return {
    downloadForms,
    refreshForms,
    checkForUpdates,
    loadFormsStatus,
    listProjects: () => listAvailableProjects(database),
    listForms: projectId => listCurrentForms(database, projectId),
  };
};

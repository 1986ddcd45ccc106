import { Mutex } from 'async-mutex';

import { setPermissionStatus } from '../../Redux/permissionsSlice';

const isRefused = status => status === 'denied' || status === 'blocked';

export const createPermissionsController = ({ services, store }) => {
  const { permissions } = services;
  // Android cancels a request that is made while another dialog is showing.
  const dialogMutex = new Mutex();

  const getStatus = name => store.getState().permissions[name];

  const saveStatus = (name, status) =>
    store.dispatch(setPermissionStatus({ name, status }));

  const checkIsGranted = async name => {
    const isGranted = (await permissions.check(name)) === 'granted';
    if (isGranted) {
      saveStatus(name, 'granted');
    }
    return isGranted;
  };

  /** With `shouldAskAgain: false`, a refusal since launch suppresses the dialog. */
  const ensurePermission = (name, { shouldAskAgain = true } = {}) =>
    dialogMutex.runExclusive(async () => {
      if (await checkIsGranted(name)) {
        return true;
      }
      if (shouldAskAgain || !isRefused(getStatus(name))) {
        saveStatus(name, await permissions.request(name));
      }
      return getStatus(name) === 'granted';
    });

  /** Detects permissions that the user has granted in the system settings. */
  const refreshPermissions = () =>
    Promise.allSettled(
      Object.keys(store.getState().permissions)
        .filter(name => isRefused(getStatus(name)))
        .map(checkIsGranted),
    );

  const openSettings = () => permissions.openSettings();

  return { ensurePermission, refreshPermissions, openSettings };
};

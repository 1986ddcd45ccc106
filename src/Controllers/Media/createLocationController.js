import {
  findOwner,
  saveOwnerLocation,
} from '../../Core/Database/ownerRepository';
import { setLocationStatus } from '../../Redux/locationSlice';
import { findRefusal } from './owners';
import { requestFreshFix } from './requestFreshFix';

// An older item may have been reopened somewhere else.
const MAX_NEW_OWNER_AGE_MS = 2 * 60 * 1000;

export const createLocationController = context => {
  const { services, store, database, permissions, storage } = context;
  const requestsByOwnerId = new Map();

  const saveStatus = (owner, status) =>
    store.dispatch(setLocationStatus({ ownerId: owner.id, status }));

  // Consent may have been withdrawn, or the owner sent, while waiting for the fix.
  const savePosition = (owner, position) =>
    database.transaction(async executor => {
      const refusal = await findRefusal(executor, owner, 'location');
      if (!refusal) {
        await saveOwnerLocation(executor, owner, position);
      }
      return refusal ?? 'located';
    });

  const locateOwner = async (owner, permissionOptions) => {
    const refusal = await findRefusal(database, owner, 'location');
    if (refusal) {
      return refusal;
    }
    saveStatus(owner, 'locating');
    if (!(await permissions.ensurePermission('location', permissionOptions))) {
      return 'denied';
    }
    const position = await requestFreshFix(services);
    return position ? savePosition(owner, position) : 'unavailable';
  };

  const runRequest = async (owner, permissionOptions) => {
    const status = await storage.runCommand(() =>
      locateOwner(owner, permissionOptions),
    );
    requestsByOwnerId.delete(owner.id);
    const isChipStatus = status === 'located' || status === 'denied';
    saveStatus(owner, isChipStatus ? status : 'unavailable');
    return status;
  };

  const captureLocation = (owner, permissionOptions) => {
    if (!requestsByOwnerId.has(owner.id)) {
      requestsByOwnerId.set(owner.id, runRequest(owner, permissionOptions));
    }
    return requestsByOwnerId.get(owner.id);
  };

  const isNewWithoutLocation = row =>
    row?.lat === null &&
    store.getState().location[row.id] === undefined &&
    Math.abs(services.clock.getNow() - Date.parse(row.createdAt)) <=
      MAX_NEW_OWNER_AGE_MS;

  /** Resolves with 'skipped' unless `owner` is new and was never located. */
  const captureInitialLocation = owner =>
    storage.runCommand(async () =>
      isNewWithoutLocation(await findOwner(database, owner))
        ? captureLocation(owner, { shouldAskAgain: false })
        : 'skipped',
    );

  return { captureLocation, captureInitialLocation };
};

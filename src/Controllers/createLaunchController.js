import { Mutex } from 'async-mutex';

import { listOpenOwnerIds } from '../Core/Database/ownerRepository';
import { updateLaunch } from '../Redux/launchSlice';
import { setNetworkStatus } from '../Redux/syncSlice';

export const createLaunchController = ({
  services,
  store,
  database,
  keyStore,
  autosaver,
  settings,
  session,
  forms,
  media,
  interviewEditor,
  plantEditor,
  sync,
}) => {
  const mutex = new Mutex();
  let isDataLoaded = false;
  let subscriptions = [];

  const setStatus = status => store.dispatch(updateLaunch({ status }));

  /** Closes what a kill left open, except the interview to resume. */
  const recoverItems = async () => {
    await media.recoverMedia();
    await plantEditor.closeAbandonedPlants();
    await interviewEditor.closeAbandonedInterviews();
  };

  /** Resolves to the launch status; rejects if the database cannot be opened. */
  const loadData = async () => {
    const keyHex = await keyStore.loadKeyHex().catch(() => undefined);
    if (!keyHex) {
      return keyHex === null ? 'keyMissing' : 'keystoreUnavailable';
    }
    await database.open(keyHex);
    await settings.loadSettings();
    await forms.loadFormsStatus();
    try {
      await session.loadSession();
    } catch {
      return 'keystoreUnavailable';
    }
    await recoverItems();
    return 'ready';
  };

  const handleLifecycleChange = isForeground =>
    isForeground ? sync.resumeSending() : autosaver.flush();

  const handleNetworkChange = status => {
    store.dispatch(setNetworkStatus(status));
  };

  const subscribe = async () => {
    handleNetworkChange(await services.network.getStatus());
    subscriptions = [
      services.network.addListener(handleNetworkChange),
      services.lifecycle.addListener(handleLifecycleChange),
      services.links.addListener(session.handleLink),
      sync.startAutomaticSending(),
    ];
  };

  const unsubscribe = () => {
    subscriptions.forEach(removeSubscription => removeSubscription());
    subscriptions = [];
  };

  const open = async () => {
    unsubscribe();
    setStatus('opening');
    if (!isDataLoaded) {
      const status = await loadData().catch(() => 'failed');
      if (status !== 'ready') {
        await database.close();
        setStatus(status);
        return;
      }
      isDataLoaded = true;
    }
    await subscribe();
    const [resumeInterviewId = null] = await listOpenOwnerIds(
      database,
      'interview',
    );
    store.dispatch(updateLaunch({ status: 'ready', resumeInterviewId }));
  };

  /** Also retries a failed launch, and follows `stop` when Android remounts the app. */
  const start = async () => {
    if (!isDataLoaded) {
      settings.applyDeviceLanguage();
    }
    await mutex.runExclusive(open).catch(() => setStatus('failed'));
    const initialUrl = await services.links.getInitialUrl().catch(() => null);
    if (isDataLoaded && initialUrl) {
      await session.handleLink(initialUrl);
    }
  };

  /** The database stays open, because a recording outlives the screens. */
  const stop = () =>
    mutex.runExclusive(async () => {
      unsubscribe();
      await autosaver.flush();
    });

  /** Deletes data that cannot be opened. Recovery then removes its media files. */
  const resetData = async () => {
    if (!isDataLoaded) {
      await services.database.remove();
      await keyStore.removeKey();
      await start();
    }
  };

  return { start, stop, resetData };
};

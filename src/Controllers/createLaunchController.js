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

  const setStatus = status => store.dispatch(updateLaunch({ status }));

  const isReady = () => store.getState().launch.status === 'ready';

  /** Closes what a kill left open, except the interview to resume. */
  const recoverItems = async () => {
    await media.recoverMedia();
    await plantEditor.closeAbandonedPlants();
    await interviewEditor.closeAbandonedInterviews();
  };

  const handleNetworkChange = status => {
    store.dispatch(setNetworkStatus(status));
  };

  /** Never rejects: a status that cannot be read keeps its previous value. */
  const refreshNetworkStatus = () =>
    services.network.getStatus().then(handleNetworkChange, () => {});

  const handleLifecycleChange = async isForeground => {
    if (isForeground) {
      // iOS reports no network change that happened in the background.
      await refreshNetworkStatus();
      await sync.resumeSending();
    } else {
      await autosaver.flush();
    }
  };

  // These last as long as the process, as a recording does. Android can unmount
  // the previous activity's screens after it has mounted the next one's.
  const addListeners = () => {
    services.network.addListener(handleNetworkChange);
    services.lifecycle.addListener(handleLifecycleChange);
    services.links.addListener(session.handleLink);
    sync.startAutomaticSending();
  };

  const loadData = async keyHex => {
    await database.open(keyHex);
    await settings.loadSettings();
    await forms.loadFormsStatus();
    await session.loadSession();
    await recoverItems();
    const [resumeInterviewId = null] = await listOpenOwnerIds(
      database,
      'interview',
    );
    await refreshNetworkStatus();
    addListeners();
    store.dispatch(updateLaunch({ status: 'ready', resumeInterviewId }));
  };

  const openData = async () => {
    settings.applyDeviceLanguage();
    setStatus('opening');
    const keyHex = await keyStore.loadKeyHex().catch(() => undefined);
    if (!keyHex) {
      setStatus(keyHex === null ? 'keyMissing' : 'keystoreUnavailable');
      return;
    }
    try {
      await loadData(keyHex);
    } catch {
      await database.close().catch(() => {});
      setStatus('failed');
    }
  };

  const handleInitialLink = async () => {
    const initialUrl = await services.links.getInitialUrl().catch(() => null);
    if (initialUrl) {
      await session.handleLink(initialUrl);
    }
  };

  /** Runs at each mount and retry; the data is opened once per process. */
  const start = async () => {
    await mutex.runExclusive(async () => {
      if (!isReady()) {
        await openData();
      }
    });
    if (isReady()) {
      await handleInitialLink();
      // This lists every media file, so the screens do not wait for it.
      await media.removeOrphanFiles();
    }
  };

  /** Deletes data that cannot be opened. Recovery then removes its media files. */
  const resetData = async () => {
    if (!isReady()) {
      await services.database.remove();
      await keyStore.removeKey();
      await start();
    }
  };

  return { start, resetData };
};

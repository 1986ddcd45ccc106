import { selectCanCallApi } from '../../Redux/sessionSlice';

/** Decides when the sender runs. */
export const createSyncController = ({ store, database, forms, sender }) => {
  const runAllJobs = options => {
    forms.checkForUpdates();
    return sender.runAllJobs(options);
  };

  const resumeSending = () => runAllJobs();

  const watchConditions = () => {
    let previousState = store.getState();
    return store.subscribe(() => {
      const state = store.getState();
      const couldCallApi = selectCanCallApi(previousState);
      const hasChangedNetwork = state.sync.isWifi !== previousState.sync.isWifi;
      const hasRecoveredFromFailedSave =
        previousState.interviewEditor.saveStatus === 'failed' &&
        state.interviewEditor.saveStatus !== 'failed';
      previousState = state;
      if (!selectCanCallApi(state)) {
        sender.abortRequest();
      } else if (!couldCallApi || hasChangedNetwork) {
        resumeSending();
      } else if (hasRecoveredFromFailedSave) {
        sender.runDueJobs();
      }
    });
  };

  /** Returns the function that stops it. */
  const startAutomaticSending = () => {
    const stopWatchingConditions = watchConditions();
    const stopWatchingDatabase = database.addListener(sender.runDueJobs);
    resumeSending();
    return () => {
      stopWatchingConditions();
      stopWatchingDatabase();
      sender.cancelAlarm();
    };
  };

  return {
    startAutomaticSending,
    resumeSending,
    sendAll: () => runAllJobs({ isManual: true }),
    /** Resolves when the sender has run every job that is due now. */
    waitUntilIdle: sender.runDueJobs,
  };
};

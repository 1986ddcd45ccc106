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
    store.subscribe(() => {
      const state = store.getState();
      const couldCallApi = selectCanCallApi(previousState);
      const hasChangedNetwork = state.sync.isWifi !== previousState.sync.isWifi;
      const hasSignedIn =
        state.session.account !== previousState.session.account;
      const hasRecoveredFromFailedSave =
        previousState.interviewEditor.saveStatus === 'failed' &&
        state.interviewEditor.saveStatus !== 'failed';
      previousState = state;
      if (!selectCanCallApi(state)) {
        sender.abortRequest();
      } else if (!couldCallApi || hasChangedNetwork || hasSignedIn) {
        resumeSending();
      } else if (hasRecoveredFromFailedSave) {
        sender.runDueJobs();
      }
    });
  };

  const startAutomaticSending = () => {
    watchConditions();
    database.addListener(sender.runDueJobs);
    resumeSending();
  };

  return {
    startAutomaticSending,
    resumeSending,
    sendAll: () => runAllJobs({ isManual: true }),
    /** Resolves when the sender has run every job that is due now. */
    waitUntilIdle: sender.runDueJobs,
  };
};

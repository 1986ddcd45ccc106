import axios, { AxiosError } from 'axios';

import { createTestDevice } from '../../support/createTestDevice';

const createFaultyAdapter = (httpAdapter, takeFault) => async config => {
  const send = axios.getAdapter(httpAdapter);
  const fault = takeFault();
  if (fault === 'portal') {
    return { status: 200, headers: {}, data: '<h1>Wi-Fi</h1>', config };
  }
  if (fault === 'expiredToken' && config.headers.Authorization) {
    config.headers.set('Authorization', 'Bearer expired');
  }
  const response = fault === 'cut' ? null : await send(config);
  if (fault === 'cut' || fault === 'lostResponse') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return response;
};

const watchSaveStatus = (store, onSaved) => {
  let previousStatus = 'saved';
  store.subscribe(() => {
    const { saveStatus } = store.getState().interviewEditor;
    if (saveStatus === 'saved' && previousStatus !== 'saved') {
      onSaved();
    }
    previousStatus = saveStatus;
  });
};

/** A test phone whose faults occur a given number of steps or requests from now. */
export const createFaultyPhone = ({ httpAdapter, serverUrl }, expectations) => {
  let requestFaults = [];
  let scheduledActions = [];
  let stepIndex = 0;
  let reportKill = null;
  let killPromise = null;
  let isRunning = false;

  const device = createTestDevice({
    config: { defaultServerUrl: serverUrl },
    // The stored photo then equals the captured one, byte for byte.
    imageResizer: { resizeToJpeg: async bytes => bytes },
    // The researcher emits every sample, so that the expected audio is known.
    audioSource: { start: async () => {}, stop: () => {} },
    choosePhotos: async () => [phone.nextPhoto],
    httpAdapter: createFaultyAdapter(httpAdapter, () => requestFaults.shift()),
  });
  const phone = { device, nextPhoto: null };

  device.addCallListener(() => {
    stepIndex += 1;
    scheduledActions
      .filter(action => action.stepIndex === stepIndex)
      .forEach(action => action.run());
  });

  const scheduleAction = (stepCount, run) =>
    scheduledActions.push({ stepIndex: stepIndex + stepCount + 1, run });

  const kill = () => {
    device.forceQuit();
    isRunning = false;
    reportKill();
  };

  /** Opens the app as a user does, who then leaves the resumed interview. */
  const launchApp = async () => {
    Object.assign(phone, await device.launchApp());
    const { store, controllers } = phone;
    watchSaveStatus(store, expectations.confirmChanges);
    const { resumeInterviewId } = store.getState().launch;
    if (resumeInterviewId) {
      await controllers.interviewEditor.openInterview(resumeInterviewId);
      await controllers.interviewEditor.closeInterview();
    }
  };

  const ensureRunning = async () => {
    while (!isRunning) {
      // The killed action runs on until its next service call.
      await device.clock.advance(0);
      expectations.handleKill();
      isRunning = true;
      killPromise = new Promise(resolve => (reportKill = resolve));
      await Promise.race([launchApp(), killPromise]);
    }
  };

  return Object.assign(phone, {
    /** Runs `action` until it ends or the app is killed. */
    runAction: async action => {
      await ensureRunning();
      await Promise.race([action(), killPromise]);
    },
    kill,
    scheduleKill: stepCount => scheduleAction(stepCount, kill),
    scheduleFullDisk: (stepCount, durationSteps) => {
      scheduleAction(stepCount, () => device.disk.setFull(true));
      scheduleAction(stepCount + durationSteps + 1, () =>
        device.disk.setFull(false),
      );
    },
    scheduleRequestFaults: faults => {
      requestFaults = [...faults];
    },
    clearFaults: () => {
      scheduledActions = [];
      requestFaults = [];
      device.disk.setFull(false);
      device.network.setAirplaneMode(false);
    },
  });
};

import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import useControllers from './useControllers';
import useMediaFailureToast from './useMediaFailureToast';

/**
 * Returns the recording commands for `owner`. `refusal` is why the last start
 * failed while that cause lasts: 'denied', 'busy' or null. Other failures are toasts.
 */
const useRecorder = owner => {
  const { recording } = useControllers();
  const showMediaFailure = useMediaFailureToast();
  const [startStatus, setStartStatus] = useState(null);
  const isGranted = useSelector(
    state => state.permissions.microphone === 'granted',
  );

  const startRecording = useCallback(async () => {
    const status = await recording.startRecording(owner);
    setStartStatus(status);
    showMediaFailure('recording', status);
  }, [recording, owner, showMediaFailure]);

  const stopRecording = async () => {
    showMediaFailure('storing', await recording.stopRecording(owner));
  };

  const isRefused =
    startStatus === 'busy' || (startStatus === 'denied' && !isGranted);

  return {
    refusal: isRefused ? startStatus : null,
    dismissRefusal: () => setStartStatus(null),
    startRecording,
    pauseRecording: () => recording.pauseRecording(owner),
    stopRecording,
  };
};

export default useRecorder;

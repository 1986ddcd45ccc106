import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectTrack } from '../../../Redux/recordingSlice';

/** Returns the icon, colours, label and action of the button that records, pauses and resumes. */
const useRecordButton = (owner, recorder) => {
  const { t } = useTranslation();
  const status = useSelector(state => selectTrack(state, owner).status);
  const isBlocked = useSelector(
    state => state.permissions.microphone === 'blocked',
  );
  const button = {
    status,
    icon: 'microphone',
    color: 'onRecording',
    background: 'recording',
    label: t('media.recorder.record'),
    onPress: recorder.startRecording,
  };

  if (status === 'recording') {
    return {
      ...button,
      icon: 'pause',
      label: t('media.recorder.pause'),
      onPress: recorder.pauseRecording,
    };
  }
  if (status !== 'idle') {
    return {
      ...button,
      color: 'surface',
      background: 'warning',
      label: t('media.recorder.resume'),
    };
  }
  const isDenied = isBlocked || recorder.refusal === 'denied';
  return isDenied
    ? {
        ...button,
        icon: 'microphone-off',
        color: 'muted',
        background: 'disabled',
      }
    : button;
};

export default useRecordButton;

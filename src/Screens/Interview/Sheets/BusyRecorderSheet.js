import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmSheet from '../../../Controls/ConfirmSheet';
import useControllers from '../../../Hooks/useControllers';

/** Offers to end the recording of another interview, so that this one can record. */
const BusyRecorderSheet = ({ recorder }) => {
  const { t } = useTranslation();
  const { recording } = useControllers();
  const otherInterviewId = useSelector(
    state => state.recording.interview.ownerId,
  );

  const switchRecording = async () => {
    await recording.stopRecording({ type: 'interview', id: otherInterviewId });
    await recorder.startRecording();
  };

  return (
    <ConfirmSheet
      tone="warning"
      icon="microphone-outline"
      title={t('interview.busyRecorder.title')}
      message={t('interview.busyRecorder.message')}
      cancelLabel={t('interview.busyRecorder.cancel')}
      actions={[
        {
          label: t('interview.busyRecorder.confirm'),
          onPress: switchRecording,
        },
      ]}
      onClose={recorder.dismissRefusal}
    />
  );
};

export default BusyRecorderSheet;

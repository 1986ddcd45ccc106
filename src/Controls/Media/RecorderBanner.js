import { useTranslation } from 'react-i18next';

import useFormat from '../../Hooks/useFormat';
import useTrack from '../../Hooks/useTrack';
import Banner from '../Banner';
import PermissionBanner from './PermissionBanner';

const PAUSE_REASONS = {
  interrupted: { tone: 'warning', icon: 'phone-paused-outline' },
  diskFull: { tone: 'danger', icon: 'database-alert-outline' },
  writeFailed: { tone: 'danger', icon: 'alert-outline' },
};

/** Says why the recording of `owner` did not start, has paused by itself, or is silent. */
const RecorderBanner = ({ owner, recorder }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { status, elapsedS, isSilent } = useTrack(owner);

  if (recorder.refusal === 'denied') {
    return <PermissionBanner permission="microphone" icon="microphone-off" />;
  }
  if (PAUSE_REASONS[status]) {
    return (
      <Banner
        {...PAUSE_REASONS[status]}
        message={t(`media.pauseReason.${status}`, {
          time: formatDuration(elapsedS),
        })}
        actionLabel={t('media.recorder.resumeAction')}
        onAction={recorder.startRecording}
      />
    );
  }
  return isSilent ? (
    <Banner
      icon="microphone-question-outline"
      message={t('media.recorder.silent')}
    />
  ) : null;
};

export default RecorderBanner;

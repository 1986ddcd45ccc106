import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Text from '../../Controls/Text';
import useClock from '../../Hooks/useClock';
import useFormat from '../../Hooks/useFormat';
import { selectCanCallApi } from '../../Redux/sessionSlice';
import IconLine from './IconLine';
import { hasOwnRefusal, listJobs } from './outboxGroups';

const selectIsMediaHeld = ({ settings, sync }) =>
  settings.isMediaWifiOnly && !sync.isWifi && !sync.isSending;

/** Says why an item is not being sent now, and when it will be. */
const WaitingReason = ({ item }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const clock = useClock();
  const canCallApi = useSelector(selectCanCallApi);
  const isMediaHeld = useSelector(selectIsMediaHeld);

  const findReason = () => {
    const failedJob = listJobs(item).find(job => job.lastError);
    if (item.state === 'draft') {
      return {
        icon: 'pencil-outline',
        text: t(`toSend.status.draft.${item.type}`),
      };
    }
    if (!canCallApi) {
      return null;
    }
    if (item.isWaitingForInterview) {
      return {
        icon: 'link-variant',
        text: t('toSend.status.waitingForInterview'),
      };
    }
    if (isMediaHeld && !item.job && item.media.some(({ job }) => job)) {
      return { icon: 'wifi', text: t('toSend.status.waitingForWifi') };
    }
    if (failedJob) {
      const isScheduled = failedJob.nextAttemptAt > clock.getNow();
      const nextTry = t('toSend.status.nextTry', {
        time: formatTime(failedJob.nextAttemptAt),
      });
      const cause = t(`toSend.errors.${failedJob.lastError}`);
      return {
        icon: 'clock-alert-outline',
        color: 'warning',
        text: isScheduled ? `${cause} ${nextTry}` : cause,
      };
    }
    if (item.job?.nextAttemptAt > clock.getNow()) {
      return {
        icon: 'clock-outline',
        text: t('toSend.status.firstTry', {
          time: formatTime(item.job.nextAttemptAt),
        }),
      };
    }
    if (item.state === 'refused' && !hasOwnRefusal(item)) {
      return { icon: 'arrow-up', text: t('toSend.status.waitingForAnswers') };
    }
    return null;
  };

  const reason = findReason();
  if (!reason) {
    return null;
  }

  const { icon, text, color = 'muted' } = reason;
  return (
    <IconLine icon={icon} color={color}>
      <Text variant="secondary" color={color}>
        {text}
      </Text>
    </IconLine>
  );
};

export default WaitingReason;

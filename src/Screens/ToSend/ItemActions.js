import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../Controls/Banner';
import useRefusalText from '../../Hooks/useRefusalText';
import { selectCanCallApi } from '../../Redux/sessionSlice';
import ActionButtons from './ActionButtons';
import { listJobs } from './outboxGroups';
import useSendActions from './useSendActions';

// No edit on the phone can mend these refusals.
const UNCORRECTABLE_CODES = [
  'access_revoked',
  'deleted',
  'form_not_found',
  'id_conflict',
  'not_found',
];

const canCorrectItem = ({ isAcknowledged, refusal }) =>
  !isAcknowledged && !UNCORRECTABLE_CODES.includes(refusal.code);

/** An item's own refusal with its ways forward, or Retry once a first attempt has been made. */
const ItemActions = ({ item, onOpen, onDiscard }) => {
  const { t } = useTranslation();
  const { retryItem } = useSendActions();
  const getRefusalText = useRefusalText();
  const isSenderIdle = useSelector(
    state => selectCanCallApi(state) && !state.sync.isSending,
  );
  const retryAction = {
    title: t('common.retry'),
    onPress: () => retryItem(item.type, item.id),
  };

  if (item.refusal) {
    return (
      <>
        <Banner tone="danger" message={getRefusalText(item.refusal)} />
        <ActionButtons
          actions={[
            canCorrectItem(item) && {
              title: t('toSend.correct'),
              onPress: onOpen,
            },
            retryAction,
            {
              title: t('toSend.discardItem'),
              variant: 'danger',
              onPress: onDiscard,
            },
          ]}
        />
      </>
    );
  }

  const hasBeenAttempted =
    item.isAcknowledged || listJobs(item).some(job => job.lastError);
  // A refused media file has a Retry of its own, directly above.
  const hasRefusedMedia = item.media.some(mediaFile => mediaFile.refusal);

  return isSenderIdle && hasBeenAttempted && !hasRefusedMedia ? (
    <ActionButtons actions={[{ ...retryAction, icon: 'refresh' }]} />
  ) : null;
};

export default ItemActions;

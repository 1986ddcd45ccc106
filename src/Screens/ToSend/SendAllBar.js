import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BottomBar from '../../Controls/BottomBar';
import Button from '../../Controls/Button';
import useFormat from '../../Hooks/useFormat';
import { selectCanCallApi } from '../../Redux/sessionSlice';
import { joinDetails } from '../../Utils/formatters';
import { listJobs } from './outboxGroups';
import useSendActions from './useSendActions';

/** The outbox counts completed parts only; this is what the current part adds. */
const selectPartialBytes = ({ sync: { activeItem } }, items) => {
  const mediaFile = items
    .flatMap(item => item.media)
    .find(({ id }) => id === activeItem?.id);
  return mediaFile
    ? Math.max(activeItem.sentBytes - mediaFile.uploadedBytes, 0)
    : 0;
};

const SendAllBar = ({ outbox: { items, countByState, remainingBytes } }) => {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { sendAll } = useSendActions();
  const canCallApi = useSelector(selectCanCallApi);
  const unsentBytes = useSelector(
    state => remainingBytes - selectPartialBytes(state, items),
  );
  const hasQueuedItems =
    countByState.complete + countByState.sending > 0 ||
    items.some(item => listJobs(item).length > 0);

  return (
    <BottomBar isAboveTabs>
      <Button
        icon="tray-arrow-up"
        title={joinDetails(
          t('toSend.sendAll'),
          hasQueuedItems && unsentBytes > 0 && formatBytes(unsentBytes),
        )}
        disabled={!canCallApi || !hasQueuedItems}
        onPress={sendAll}
      />
    </BottomBar>
  );
};

export default SendAllBar;

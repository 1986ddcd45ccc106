import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionRow from '../../Controls/ActionRow';
import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import useLiveQuery from '../../Hooks/useLiveQuery';
import { describeAudio } from './descriptions';

const describeFreeSpace = ({ level, remainingRecordingS }, t) => {
  if (level === 'full') {
    return t('settings.storageFull');
  }
  return remainingRecordingS === null
    ? undefined
    : t('settings.room', { audio: describeAudio(remainingRecordingS, t) });
};

const StorageRow = () => {
  const { t } = useTranslation();
  const { storage } = useControllers();
  const { formatBytes } = useFormat();
  const status = useSelector(state => state.storage);
  const { data: storedBytes } = useLiveQuery(storage.getStoredBytes);

  useEffect(() => {
    storage.refreshStorage();
  }, [storage]);

  return (
    <ActionRow
      icon={status.level === 'ok' ? 'shield-lock-outline' : 'alert-outline'}
      color={status.level === 'ok' ? 'text' : 'warning'}
      title={
        storedBytes > 0
          ? t('settings.stored', { size: formatBytes(storedBytes) })
          : t('settings.nothingStored')
      }
      description={describeFreeSpace(status, t)}
    />
  );
};

export default StorageRow;

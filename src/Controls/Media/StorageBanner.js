import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useControllers from '../../Hooks/useControllers';
import useMediaFailureToast from '../../Hooks/useMediaFailureToast';
import Banner from '../Banner';

/** The most urgent storage problem: unsaved changes, an unsaved photo, or little free space. */
const StorageBanner = ({ hasSaveFailed, onRetrySave }) => {
  const { t } = useTranslation();
  const { photos } = useControllers();
  const showMediaFailure = useMediaFailureToast();
  const level = useSelector(state => state.storage.level);
  const hasPendingPhoto = useSelector(state => state.storage.hasPendingPhoto);

  const retryPhoto = async () =>
    showMediaFailure('photo', await photos.retryPendingPhoto());

  if (hasSaveFailed || hasPendingPhoto) {
    return (
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        message={
          hasSaveFailed
            ? t('media.storage.saveFailed')
            : t('media.storage.pendingPhoto')
        }
        actionLabel={t('common.retry')}
        onAction={hasSaveFailed ? onRetrySave : retryPhoto}
      />
    );
  }
  if (level === 'ok') {
    return null;
  }
  return (
    <Banner
      tone={level === 'full' ? 'danger' : 'warning'}
      icon="database-alert-outline"
      message={t(`media.storage.${level}`)}
    />
  );
};

export default StorageBanner;

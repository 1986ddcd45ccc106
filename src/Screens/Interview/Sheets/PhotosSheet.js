import { useTranslation } from 'react-i18next';

import Banner from '../../../Controls/Banner';
import PhotoGrid from '../../../Controls/Media/PhotoGrid';
import Sheet from '../../../Controls/Sheet';

const PhotosSheet = ({ owner, interview, photos, onClose }) => {
  const { t } = useTranslation();
  const canAdd = !interview.isAcknowledged;
  const emptyText = canAdd
    ? t('interview.photos.hint')
    : t('interview.photos.empty');

  return (
    <Sheet
      title={t('interview.photos.title')}
      subtitle={
        photos.length > 0
          ? t('counts.photos', { count: photos.length })
          : emptyText
      }
      onClose={onClose}
    >
      {interview.consent?.photos === false ? (
        <Banner
          tone="neutral"
          icon="camera-off-outline"
          message={t('media.declined.photos')}
        />
      ) : (
        <PhotoGrid owner={owner} photos={photos} isReadOnly={!canAdd} />
      )}
    </Sheet>
  );
};

export default PhotosSheet;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import useControllers from '../../Hooks/useControllers';
import useMediaFailureToast from '../../Hooks/useMediaFailureToast';
import { SIZES, SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';
import Touchable from '../Touchable';
import PermissionBanner from './PermissionBanner';
import PhotoSourceTile from './PhotoSourceTile';
import PhotoViewer from './PhotoViewer';
import Thumbnail from './Thumbnail';

const GAP = SPACING.sm;
const COLUMN_COUNT = 4;

const SOURCES = [
  {
    permission: 'camera',
    command: 'takePhoto',
    icon: 'camera-outline',
    deniedIcon: 'camera-off-outline',
  },
  {
    permission: 'photoLibrary',
    command: 'pickPhotos',
    icon: 'image-outline',
    deniedIcon: 'image-off-outline',
  },
];

const useTileSize = () => {
  const { width } = useWindowDimensions();
  const gridWidth = Math.min(width, SIZES.contentMaxWidth) - 2 * SPACING.lg;
  return Math.floor((gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
};

/** The `photos` of `owner` across a sheet, followed by the tiles that add one. */
const PhotoGrid = ({ owner, photos, isReadOnly }) => {
  const { t } = useTranslation();
  const controllers = useControllers();
  const showMediaFailure = useMediaFailureToast();
  const permissions = useSelector(state => state.permissions);
  const tileSize = useTileSize();
  const [viewedPhotoId, setViewedPhotoId] = useState(null);
  const [deniedSource, setDeniedSource] = useState(null);
  const isDenied =
    deniedSource && permissions[deniedSource.permission] !== 'granted';

  const areBothDenied = SOURCES.every(
    ({ permission }) => permissions[permission] === 'blocked',
  );

  const addPhotos = async source => {
    const status = await controllers.photos[source.command](owner);
    setDeniedSource(status === 'denied' ? source : null);
    showMediaFailure('photo', status);
  };

  const renderPhoto = (photo, index) => {
    const name = t('media.name.photo', { number: index + 1 });
    const isSent = photo.state === 'uploaded';
    return (
      <Touchable
        key={photo.id}
        accessibilityLabel={joinDetails(name, isSent && t('media.sent'))}
        disabled={isSent}
        onPress={() => setViewedPhotoId(photo.id)}
      >
        <Thumbnail
          mediaId={isSent ? null : photo.id}
          size={tileSize}
          fallbackIcon={isSent ? 'cloud-check-outline' : 'image-broken-variant'}
        />
      </Touchable>
    );
  };

  return (
    <View style={styles.container}>
      <View style={styles.grid}>
        {photos.map(renderPhoto)}
        {!isReadOnly &&
          SOURCES.map(source => (
            <PhotoSourceTile
              key={source.permission}
              icon={
                permissions[source.permission] === 'blocked'
                  ? source.deniedIcon
                  : source.icon
              }
              label={t(`media.source.${source.permission}`)}
              size={tileSize}
              onPress={() => addPhotos(source)}
            />
          ))}
      </View>
      {isDenied && (
        <PermissionBanner
          permission={areBothDenied ? 'photos' : deniedSource.permission}
          icon={deniedSource.deniedIcon}
        />
      )}
      {viewedPhotoId && (
        <PhotoViewer
          photos={photos.filter(photo => photo.state !== 'uploaded')}
          initialPhotoId={viewedPhotoId}
          isReadOnly={isReadOnly}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});

export default PhotoGrid;

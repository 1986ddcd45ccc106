import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAsyncValue from '../../Hooks/useAsyncValue';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import { SPACING } from '../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import IconButton from '../IconButton';
import Text from '../Text';
import DeleteMediaSheet from './DeleteMediaSheet';
import ZoomableImage from './ZoomableImage';

const ORIENTATIONS = ['portrait', 'landscape'];

const loadPhotoUri = ({ photos }, mediaId) => photos.loadPhotoUri(mediaId);

/** Shows `photos` full screen, one at a time. Closes when the shown photo is deleted. */
const PhotoViewer = ({ photos, initialPhotoId, isReadOnly, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { palette } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [photoToDelete, setPhotoToDelete] = useState(null);
  const uri = useAsyncValue(loadPhotoUri, photoId);
  const index = photos.findIndex(photo => photo.id === photoId);
  const isDeleted = index === -1;
  const title = isDeleted
    ? ''
    : t('media.photo.position', { number: index + 1, total: photos.length });

  // iOS cannot dismiss this modal while the confirmation is presented over it.
  useEffect(() => {
    if (isDeleted && !photoToDelete) {
      onClose();
    }
  }, [isDeleted, photoToDelete, onClose]);

  const renderStepButton = (icon, label, photo) => (
    <IconButton
      icon={icon}
      color="onHeader"
      label={label}
      disabled={!photo}
      onPress={() => setPhotoId(photo.id)}
    />
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.viewer,
          {
            paddingTop: top,
            paddingRight: right,
            paddingBottom: bottom,
            paddingLeft: left,
          },
        ]}
      >
        <View style={styles.bar}>
          <IconButton
            icon="close"
            color="onHeader"
            label={t('media.photo.close')}
            onPress={onClose}
          />
          {!isReadOnly && (
            <IconButton
              icon="trash-can-outline"
              color="onHeader"
              label={t('media.photo.delete')}
              onPress={() => setPhotoToDelete(photos[index])}
            />
          )}
        </View>
        <GestureHandlerRootView style={styles.stage}>
          {uri && <ZoomableImage key={photoId} uri={uri} label={title} />}
          {uri === undefined && (
            <ActivityIndicator size="large" color={palette.onHeader} />
          )}
          {uri === null && (
            <Text color="onHeader" isCentered style={styles.message}>
              {t('media.photo.unreadable')}
            </Text>
          )}
        </GestureHandlerRootView>
        <View style={styles.bar}>
          {renderStepButton(
            'chevron-left',
            t('media.photo.previous'),
            photos[index - 1],
          )}
          <Text
            variant="bodyStrong"
            color="onHeader"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
          {renderStepButton(
            'chevron-right',
            t('media.photo.next'),
            photos[index + 1],
          )}
        </View>
      </View>
      {photoToDelete && (
        <DeleteMediaSheet
          file={photoToDelete}
          onClose={() => setPhotoToDelete(null)}
        />
      )}
    </Modal>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: palette.scrim },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: SPACING.xs,
    },
    message: { padding: SPACING.xl },
    stage: { flex: 1, justifyContent: 'center' },
  });

export default PhotoViewer;

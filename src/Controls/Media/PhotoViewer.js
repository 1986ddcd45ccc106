import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAsyncValue from '../../Hooks/useAsyncValue';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import { SPACING } from '../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import IconButton from '../IconButton';
import Text from '../Text';
import DeleteMediaSheet from './DeleteMediaSheet';

const ORIENTATIONS = ['portrait', 'landscape'];
const MAXIMUM_ZOOM_SCALE = 4;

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
        <ScrollView
          key={photoId}
          maximumZoomScale={MAXIMUM_ZOOM_SCALE}
          contentContainerStyle={styles.stage}
        >
          {uri && (
            <Image
              accessible
              accessibilityLabel={title}
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          {uri === undefined && (
            <ActivityIndicator size="large" color={palette.onHeader} />
          )}
          {uri === null && (
            <Text color="onHeader" isCentered>
              {t('media.photo.unreadable')}
            </Text>
          )}
        </ScrollView>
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
    stage: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  });

export default PhotoViewer;

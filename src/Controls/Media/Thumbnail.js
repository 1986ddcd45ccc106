import { Image, StyleSheet, View } from 'react-native';

import useAsyncValue from '../../Hooks/useAsyncValue';
import useStyles from '../../Hooks/useStyles';
import { RADIUS } from '../../Themes/metrics';
import Icon from '../Icon';

const loadThumbnailUri = ({ photos }, mediaId) =>
  photos.loadThumbnailUri(mediaId);

/** A square photo, decrypted in memory, or `fallbackIcon` when there is none. */
const Thumbnail = ({ mediaId, size, fallbackIcon = 'leaf' }) => {
  const styles = useStyles(createStyles);
  const uri = useAsyncValue(loadThumbnailUri, mediaId);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri && (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
        />
      )}
      {uri === null && (
        <Icon
          name={fallbackIcon}
          size={Math.min(size / 2, 32)}
          color="primary"
        />
      )}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control - 2,
      backgroundColor: palette.primarySoft,
    },
  });

export default Thumbnail;

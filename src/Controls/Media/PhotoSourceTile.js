import { ActivityIndicator, StyleSheet } from 'react-native';

import useAction from '../../Hooks/useAction';
import useStyles from '../../Hooks/useStyles';
import useTheme from '../../Hooks/useTheme';
import { RADIUS, SPACING } from '../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** The Camera or Library tile. It shows a spinner while `onPress` is pending. */
const PhotoSourceTile = ({ icon, label, size, onPress }) => {
  const styles = useStyles(createStyles);
  const { palette } = useTheme();
  const [addPhotos, isAdding] = useAction(onPress);

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isAdding}
      onPress={addPhotos}
      style={[styles.tile, { width: size, height: size }]}
    >
      {isAdding ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon name={icon} color="primary" />
      )}
      <Text
        variant="tag"
        color="primary"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderRadius: RADIUS.control - 2,
      backgroundColor: palette.primarySoft,
    },
  });

export default PhotoSourceTile;

import { StyleSheet } from 'react-native';

import useStyles from '../Hooks/useStyles';
import { FLOATING_SHADOW, RADIUS, SIZES, SPACING } from '../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const FloatingButton = ({ title, onPress }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessibilityLabel={title}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="plus" size={22} color="onPrimary" />
      <Text
        variant="bodyStrong"
        color="onPrimary"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.lg,
      bottom: SPACING.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.control + SPACING.xs,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xl,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primary,
      boxShadow: FLOATING_SHADOW,
    },
  });

export default FloatingButton;

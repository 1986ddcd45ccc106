import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from '../../../Controls/Icon';
import Text from '../../../Controls/Text';
import Touchable from '../../../Controls/Touchable';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../../../Themes/metrics';

const HeaderChip = ({
  icon,
  label,
  accessibilityLabel,
  isLoading = false,
  onPress,
  style,
}) => {
  const styles = useStyles(createStyles);
  const { palette } = useTheme();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.chip, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.onHeader} />
      ) : (
        <Icon name={icon} size={22} color="onHeader" />
      )}
      {Boolean(label) && (
        <Text
          variant="secondaryStrong"
          color="onHeader"
          maxFontSizeMultiplier={CHIP_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
};

/** Three controls share one line of a 320-point screen. */
export const CHIP_FONT_SCALE_LIMIT = 1.15;

const createStyles = palette =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs + 2,
      minWidth: SIZES.target,
      minHeight: SIZES.target,
      paddingHorizontal: SPACING.sm + 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.headerSoft,
    },
    label: { flexShrink: 1, paddingRight: 2 },
  });

export default HeaderChip;

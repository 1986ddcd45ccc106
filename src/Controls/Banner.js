import { StyleSheet, View } from 'react-native';

import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import { TONES } from '../Themes/palettes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  primary: 'check-circle-outline',
  danger: 'alert-outline',
  warning: 'alert-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

const Banner = ({
  tone = 'warning',
  icon,
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const { palette } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[styles.banner, { backgroundColor: palette[background] }, style]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={22} color={foreground} />
        <Text
          accessibilityRole="alert"
          accessibilityLiveRegion="polite"
          variant="secondaryStrong"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text
            variant="secondaryStrong"
            color={foreground}
            style={styles.actionLabel}
          >
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The action wraps to its own line when it leaves `content` less than its basis.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    gap: SPACING.sm + 2,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  action: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
});

export default Banner;

import { Button as ElementsButton } from '@rneui/themed';
import { ActivityIndicator, StyleSheet } from 'react-native';

import usePressHandler from '../Hooks/usePressHandler';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import Icon from './Icon';
import Text from './Text';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'danger' },
};

// Keeps the longest word of a title on one line of a 320-point screen.
const FONT_SCALE_LIMIT = 1.6;

/** `onPress` may be async. With `isLoading` a spinner replaces the icon and presses are ignored. */
const Button = ({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  isSmall = false,
  accessibilityLabel = title,
  style,
}) => {
  const { palette } = useTheme();
  const handlePress = usePressHandler(isLoading ? undefined : onPress);
  const { foreground, background } = VARIANTS[variant];
  const color = disabled ? 'muted' : foreground;

  return (
    <ElementsButton
      type={background ? 'solid' : 'clear'}
      color={background}
      radius={RADIUS.control}
      disabled={disabled}
      onPress={handlePress}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      containerStyle={style}
      buttonStyle={[styles.button, isSmall && styles.smallButton]}
      // RNEUI derives the colour of Android's ripple from `titleStyle`.
      titleStyle={{ color: palette[color] }}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        isCentered
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
    </ElementsButton>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  smallButton: { minHeight: SIZES.target },
  title: { flexShrink: 1 },
});

export default Button;

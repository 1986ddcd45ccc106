import { StyleSheet, View } from 'react-native';

import useTheme from '../Hooks/useTheme';
import { RADIUS, SPACING } from '../Themes/metrics';
import { TONES } from '../Themes/palettes';
import Icon from './Icon';
import Text from './Text';

const Tag = ({
  label,
  tone = 'primary',
  icon,
  style,
  maxFontSizeMultiplier,
}) => {
  const { palette } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="tag"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});

export default Tag;

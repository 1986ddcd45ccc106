import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import useTheme from '../Hooks/useTheme';
import { SPACING } from '../Themes/metrics';
import Sprig from './Sprig';
import Text from './Text';

const MAXIMUM_ILLUSTRATION_SIZE = 200;

/** Fills its parent, which must scroll. `children` are actions below the message. */
const EmptyState = ({ title, message, children }) => {
  const { palette, isDark } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(MAXIMUM_ILLUSTRATION_SIZE, height / fontScale / 4);

  return (
    <View style={styles.container}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={104} r={88} fill={palette.primarySoft} />
        <Sprig
          transform="translate(84 186) rotate(-16) scale(0.62)"
          leafWidth={12}
          color={isDark ? palette.leafMedium : palette.leafLight}
          veinColor={palette.primarySoft}
        />
        <Sprig
          transform="translate(104 190) rotate(10) scale(0.8)"
          leafWidth={17}
          color={palette.primary}
          veinColor={palette.primarySoft}
        />
        <Circle cx={46} cy={52} r={11} fill={palette.accent} />
      </Svg>
      <Text
        accessibilityRole="header"
        variant="heading"
        isCentered
        maxFontSizeMultiplier={1.6}
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      {message && (
        <Text color="muted" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      {children && (
        <View style={[styles.text, styles.actions]}>{children}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 340 },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});

export default EmptyState;

import { StyleSheet, View } from 'react-native';

import useTheme from '../../Hooks/useTheme';
import { RADIUS } from '../../Themes/metrics';

const MINIMUM_BAR_HEIGHT = 3;

/**
 * Draws `levels` (0 to 1) as bars. Bars past `progress` (0 to 1) are dimmed.
 * `color` is a palette token.
 */
const Waveform = ({ levels, color, height, barWidth = 3, progress = 1 }) => {
  const { palette } = useTheme();

  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= progress * levels.length && styles.dimmed,
            {
              width: barWidth,
              height: Math.max(MINIMUM_BAR_HEIGHT, level * height),
              backgroundColor: palette[color],
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.35 },
});

export default Waveform;

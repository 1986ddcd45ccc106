import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../Controls/Text';
import useTheme from '../../Hooks/useTheme';

const SIZE = 44;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 3.5;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

// A longer fraction does not fit inside the ring.
const MAXIMUM_FRACTION_DENOMINATOR = 99;

const ProgressRing = ({ answeredCount, questionCount }) => {
  const { palette } = useTheme();
  const progress = questionCount > 0 ? answeredCount / questionCount : 0;

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={palette.border} />
        {progress > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="tag" maxFontSizeMultiplier={1} style={styles.label}>
        {questionCount > MAXIMUM_FRACTION_DENOMINATOR
          ? `${Math.floor(progress * 100)}%`
          : `${answeredCount}/${questionCount}`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
});

export default ProgressRing;

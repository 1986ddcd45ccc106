import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import useStyles from '../Hooks/useStyles';
import { RADIUS } from '../Themes/metrics';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_INSET = 4;
const SLIDE_DURATION_MS = 150;

/** Draws a switch in Material 3's shape, which React Native's own Switch lacks on Android. */
const SwitchTrack = ({ isOn, disabled }) => {
  const styles = useStyles(createStyles);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, {
          duration: SLIDE_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <View
      aria-hidden
      style={[styles.track, isOn && styles.on, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.thumb, slideStyle]} />
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      height: TRACK_HEIGHT,
      padding: THUMB_INSET,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.outline,
    },
    on: { backgroundColor: palette.primary },
    disabled: { opacity: 0.5 },
    thumb: {
      width: TRACK_HEIGHT - 2 * THUMB_INSET,
      height: TRACK_HEIGHT - 2 * THUMB_INSET,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onPrimary,
    },
  });

export default SwitchTrack;

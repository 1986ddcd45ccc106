import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
const ZoomableImage = ({ uri, label }) => {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The pan as a fraction of its range, from -1 to 1, so that zooming out recentres the image.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.value = clamp(scale.value * scaleChange, 1, MAXIMUM_SCALE);
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const overflow = (scale.value - 1) / 2;
      if (overflow > 0) {
        panX.value = clamp(panX.value + changeX / (overflow * width), -1, 1);
        panY.value = clamp(panY.value + changeY / (overflow * height), -1, 1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.value - 1) / 2;
    return {
      transform: [
        { translateX: panX.value * overflow * width },
        { translateY: panY.value * overflow * height },
        { scale: scale.value },
      ],
    };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});

export default ZoomableImage;

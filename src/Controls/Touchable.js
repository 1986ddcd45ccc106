import { Pressable, StyleSheet } from 'react-native';

import usePressHandler from '../Hooks/usePressHandler';
import { PRESSED_OPACITY } from '../Themes/metrics';

/** A Pressable with press feedback and a double-tap guard. `onPress` may be async. */
const Touchable = ({ onPress, style, ...pressableProps }) => {
  const handlePress = usePressHandler(onPress);
  return (
    <Pressable
      accessibilityRole="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});

export default Touchable;

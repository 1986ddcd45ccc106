import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { FLOATING_SHADOW, SIZES, SPACING } from '../Themes/metrics';
import Banner from './Banner';

const TOAST_CONFIG = {
  // The library's default type, rendered until the first toast is shown.
  success: () => null,
  message: ({ text1, props, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.container}>
      <Banner tone={props.tone} message={text1} style={styles.banner} />
    </View>
  ),
};

/** Displays the toasts of useToast. A native modal covers the root host, so each has its own. */
const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + SPACING.xs} />;
};

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  banner: { boxShadow: FLOATING_SHADOW },
});

export default ToastHost;

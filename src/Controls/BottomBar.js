import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFullBleedStyle from '../Hooks/useFullBleedStyle';
import useStyles from '../Hooks/useStyles';
import { SPACING } from '../Themes/metrics';

/**
 * Holds a screen's main actions.
 * Without children it only keeps content clear of the home indicator.
 */
const BottomBar = ({ isAboveTabs = false, children }) => {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const fullBleedStyle = useFullBleedStyle();

  if (!children) {
    return <View style={{ height: bottom }} />;
  }
  return (
    <View
      style={[
        styles.bar,
        fullBleedStyle,
        !isAboveTabs && { paddingBottom: bottom },
      ]}
    >
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.surface,
    },
    actions: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
  });

export default BottomBar;

import { StyleSheet, View } from 'react-native';

import Text from '../../Controls/Text';
import { SPACING } from '../../Themes/metrics';

/** `children` with `size` at the right, or on the next line when both do not fit. */
const SizeLine = ({ size, children }) => (
  <View style={styles.line}>
    <View style={styles.label}>{children}</View>
    {size && (
      <Text variant="secondary" color="muted">
        {size}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
});

export default SizeLine;

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../Themes/metrics';
import Icon from './Icon';
import Text from './Text';

/** A small icon with a count or a short label, for the last line of a row. */
const Fact = ({ icon, label, accessibilityLabel }) => (
  <View style={styles.fact} accessibilityLabel={accessibilityLabel}>
    <Icon name={icon} size={16} color="muted" />
    {label !== undefined && (
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

export default Fact;

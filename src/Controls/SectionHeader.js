import { StyleSheet, View } from 'react-native';

import { SPACING } from '../Themes/metrics';
import Text from './Text';

const SectionHeader = ({ title, detail }) => (
  <View style={styles.header}>
    <Text
      accessibilityRole="header"
      variant="secondaryStrong"
      color="muted"
      style={styles.text}
    >
      {title}
    </Text>
    {detail !== undefined && (
      <Text variant="secondary" color="muted" style={styles.text}>
        {detail}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

export default SectionHeader;

import { StyleSheet, View } from 'react-native';

import useIsCompact from '../Hooks/useIsCompact';
import { SPACING } from '../Themes/metrics';
import Text from './Text';

/**
 * The content of a list card: `left` (a badge), title, detail, `children` below
 * them, and `right`. With enlarged text the badge moves above the title.
 */
const SummaryRow = ({ left, title, detail, right, children }) => {
  const isCompact = useIsCompact();
  const texts = (
    <View style={!isCompact && styles.texts}>
      <Text variant="bodyStrong" numberOfLines={4}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );

  if (isCompact) {
    return (
      <View style={styles.column}>
        <View style={styles.row}>
          {left}
          {right}
        </View>
        {texts}
      </View>
    );
  }
  return (
    <View style={[styles.row, !right && styles.topAligned]}>
      {left}
      {texts}
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1, alignSelf: 'center' },
});

export default SummaryRow;

import { StyleSheet, View } from 'react-native';

import Icon from '../../Controls/Icon';
import useIsCompact from '../../Hooks/useIsCompact';
import { SPACING } from '../../Themes/metrics';

/** A line of an outbox card: `icon` under the card's badge, `children` under its title. */
const IconLine = ({ icon, color = 'muted', children }) => {
  const isCompact = useIsCompact();
  return (
    <View style={styles.line}>
      <View style={isCompact ? styles.compactIcon : styles.icon}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  icon: { width: 44, alignItems: 'center' },
  compactIcon: { paddingTop: SPACING.sm },
  content: { flex: 1, gap: SPACING.xs },
});

export default IconLine;

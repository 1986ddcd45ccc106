import { StyleSheet, View } from 'react-native';

import useIsCompact from '../Hooks/useIsCompact';
import { SPACING } from '../Themes/metrics';
import Button from './Button';

/** Two buttons, equally wide unless `secondary` needs more. With large text it loses its icon. */
const ActionPair = ({ secondary, primary }) => {
  const isCompact = useIsCompact();

  return (
    <View style={styles.row}>
      {secondary && (
        <Button
          {...secondary}
          variant="soft"
          icon={isCompact ? undefined : secondary.icon}
          isSmall={isCompact}
          style={styles.secondary}
        />
      )}
      <Button {...primary} isSmall={isCompact} style={styles.primary} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  secondary: { flexShrink: 1, minWidth: '48.5%' },
  primary: { flexGrow: 1 },
});

export default ActionPair;

import { StyleSheet, View } from 'react-native';

import useIsCompact from '../Hooks/useIsCompact';
import { SPACING } from '../Themes/metrics';
import Button from './Button';

/** Two equally wide buttons; `secondary` loses its icon when the width is tight. */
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
          style={styles.button}
        />
      )}
      <Button {...primary} isSmall={isCompact} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});

export default ActionPair;

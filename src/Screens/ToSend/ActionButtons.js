import { StyleSheet, View } from 'react-native';

import Button from '../../Controls/Button';
import { SPACING } from '../../Themes/metrics';

/** A row of small buttons that wraps. `actions` are Button props; falsy entries are skipped. */
const ActionButtons = ({ actions }) => (
  <View style={styles.row}>
    {actions.filter(Boolean).map(action => (
      <Button
        key={action.title}
        isSmall
        variant="soft"
        style={styles.button}
        {...action}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default ActionButtons;

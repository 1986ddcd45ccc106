import { StyleSheet } from 'react-native';

import { SPACING } from '../../Themes/metrics';
import IconButton from '../IconButton';

/** The icon button at the end of a MediaRow; its icon aligns with the margin. */
const RowAction = props => <IconButton {...props} style={styles.action} />;

const styles = StyleSheet.create({
  action: { marginHorizontal: -SPACING.md },
});

export default RowAction;

import { StyleSheet } from 'react-native';

import { SPACING } from '../Themes/metrics';
import Text from './Text';

const FieldError = ({ message }) =>
  message ? (
    <Text
      accessibilityRole="alert"
      accessibilityLiveRegion="polite"
      variant="secondary"
      color="danger"
      style={styles.message}
    >
      {message}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  message: { marginTop: SPACING.xs + 2 },
});

export default FieldError;

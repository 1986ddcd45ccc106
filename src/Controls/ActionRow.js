import { ActivityIndicator, StyleSheet, View } from 'react-native';

import useTheme from '../Hooks/useTheme';
import { SIZES, SPACING } from '../Themes/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a menu or of Settings, pressable when it has `onPress`. */
const ActionRow = ({
  icon,
  title,
  description,
  color = 'text',
  isLoading = false,
  right,
  ...containerProps
}) => {
  const { palette } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-busy={isLoading}
      style={styles.row}
      {...containerProps}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={palette.primary}
          style={styles.spinner}
        />
      )}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </View>
      {right}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm + 2,
  },
  spinner: { width: 22 },
  texts: { flex: 1 },
});

export default ActionRow;

import { StyleSheet } from 'react-native';

import useStyles from '../Hooks/useStyles';
import { SIZES, SPACING } from '../Themes/metrics';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
};

const ChoiceRow = ({
  label,
  isSelected,
  isMultiple = false,
  onPress,
  disabled = false,
  style,
}) => {
  const styles = useStyles(createStyles);
  const role = isMultiple ? 'checkbox' : 'radio';

  return (
    <Card
      accessibilityRole={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected, style]}
    >
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={22}
        color={isSelected ? 'primary' : 'outline'}
      />
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={disabled && !isSelected ? 'muted' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm + 2,
      minHeight: SIZES.control,
      paddingVertical: SPACING.sm,
    },
    selected: {
      borderColor: palette.primary,
      backgroundColor: palette.primarySoft,
    },
    label: { flex: 1 },
  });

export default ChoiceRow;

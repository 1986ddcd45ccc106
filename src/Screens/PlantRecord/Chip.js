import { StyleSheet, View } from 'react-native';

import Icon from '../../Controls/Icon';
import Text from '../../Controls/Text';
import Touchable from '../../Controls/Touchable';
import useStyles from '../../Hooks/useStyles';
import { RADIUS, SIZES, SPACING } from '../../Themes/metrics';

/** A checkbox when `isSelected` is given, otherwise a button. */
const Chip = ({ label, icon, isSelected, disabled, onPress }) => {
  const styles = useStyles(createStyles);
  const iconName = isSelected ? 'check' : icon;

  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={18} color="primary" />}
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'primary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    target: {
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: SIZES.target,
      paddingVertical: SPACING.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs + 2,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.sheet,
    },
    selected: {
      borderColor: palette.primary,
      backgroundColor: palette.primarySoft,
    },
    label: { flexShrink: 1 },
  });

export default Chip;

import { Switch } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import useTheme from '../Hooks/useTheme';
import ActionRow from './ActionRow';

/** The whole row is the target; the Switch inside only displays `value`. */
const SwitchRow = ({
  label,
  description,
  icon,
  value,
  onValueChange,
  disabled = false,
}) => {
  const { palette } = useTheme();
  return (
    <ActionRow
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      icon={icon}
      title={label}
      description={description}
      onPress={() => onValueChange(!value)}
      right={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={disabled}
            focusable={false}
            trackColor={{ false: palette.outline, true: palette.leafMedium }}
            ios_backgroundColor={palette.outline}
            thumbColor={palette.onHeader}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;

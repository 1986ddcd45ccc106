import { StyleSheet, View } from 'react-native';

import useIsCompact from '../Hooks/useIsCompact';
import useStyles from '../Hooks/useStyles';
import { RADIUS, SIZES, SPACING } from '../Themes/metrics';
import Text from './Text';
import Touchable from './Touchable';

const TRACK_PADDING = 2;

/** `options` are `{value, label}`; `label` names the group for screen readers. */
const SegmentedControl = ({ options, value, onChange, label, style }) => {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, !isCompact && styles.row, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.rowSegment,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    track: {
      padding: TRACK_PADDING,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
    },
    row: { flexDirection: 'row' },
    segment: {
      justifyContent: 'center',
      minHeight: SIZES.target,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.control - TRACK_PADDING - 1,
    },
    rowSegment: { flex: 1 },
    selected: { backgroundColor: palette.primary },
  });

export default SegmentedControl;

import { StyleSheet } from 'react-native';

import Text from '../../../Controls/Text';
import Touchable from '../../../Controls/Touchable';
import useStyles from '../../../Hooks/useStyles';
import { RADIUS, SIZES } from '../../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../../Themes/typography';

/** A day, a month or a year of the date sheet. `isCurrent` marks today's. */
const CalendarCell = ({
  label,
  accessibilityLabel,
  isSelected,
  isCurrent,
  onPress,
  style,
}) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        isCurrent && styles.current,
        isSelected && styles.selected,
        style,
      ]}
    >
      <Text
        variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.target,
      borderRadius: RADIUS.control,
    },
    current: { backgroundColor: palette.primarySoft },
    selected: { backgroundColor: palette.primary },
  });

export default CalendarCell;

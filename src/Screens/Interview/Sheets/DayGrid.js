import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import Text from '../../../Controls/Text';
import useFormat from '../../../Hooks/useFormat';
import { SPACING } from '../../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../../Themes/typography';
import CalendarCell from './CalendarCell';
import useCalendarLocale from './useCalendarLocale';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// The library's own day is 32 points high and labelled in English.
const Day = ({ date, marking, onPress }) => {
  const { formatDate, isToday } = useFormat();

  return (
    <CalendarCell
      label={date.day}
      accessibilityLabel={formatDate(date.dateString)}
      isSelected={Boolean(marking?.selected)}
      isCurrent={isToday(date.dateString)}
      onPress={() => onPress(date)}
    />
  );
};

const WeekdayNames = () => {
  const { dayNamesShort } = useCalendarLocale();

  return (
    <View aria-hidden style={styles.weekdays}>
      {dayNamesShort.map(name => (
        <Text
          key={name}
          variant="tag"
          color="muted"
          isCentered
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </View>
  );
};

/** The days of `month`, a Day.js object. `value` and the argument of `onSelect` are YYYY-MM-DD. */
const DayGrid = ({ month, value, onSelect }) => (
  <Calendar
    hideExtraDays
    initialDate={month.format('YYYY-MM-01')}
    markedDates={value ? { [value]: { selected: true } } : undefined}
    customHeader={WeekdayNames}
    dayComponent={Day}
    theme={CALENDAR_THEME}
    onDayPress={date => onSelect(date.dateString)}
  />
);

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});

export default DayGrid;

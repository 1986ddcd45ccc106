import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../Controls/Button';
import Sheet from '../../../Controls/Sheet';
import useClock from '../../../Hooks/useClock';
import useLabel from '../../../Hooks/useLabel';
import { SIZES, SPACING } from '../../../Themes/metrics';
import CalendarCell from './CalendarCell';
import DayGrid from './DayGrid';
import MonthBar from './MonthBar';
import useCalendarLocale from './useCalendarLocale';

const EARLIEST_YEAR = 1900;

const listYears = latestYear =>
  Array.from(
    { length: latestYear - EARLIEST_YEAR + 1 },
    (_, index) => latestYear - index,
  );

/** Picks a day. The month's title leads to the years, then the months, for a date decades back. */
const DateSheet = ({ question, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const today = dayjs(useClock().getNow());
  const { monthNames, monthNamesShort } = useCalendarLocale();
  const sheetRef = useRef(null);
  const [month, setMonth] = useState(() =>
    dayjs(value ?? today).startOf('month'),
  );
  const [unit, setUnit] = useState('day');

  const selectDate = date => {
    onChange(date);
    sheetRef.current.hide();
  };
  const showMonth = (newMonth, nextUnit) => {
    setMonth(newMonth);
    setUnit(nextUnit);
  };

  const renderYear = year => (
    <CalendarCell
      key={year}
      label={year}
      isSelected={year === month.year()}
      onPress={() => showMonth(month.year(year), 'month')}
      style={styles.year}
    />
  );
  const renderMonth = (name, index) => (
    <CalendarCell
      key={name}
      label={name}
      accessibilityLabel={monthNames[index]}
      isSelected={index === month.month()}
      onPress={() => showMonth(month.month(index), 'day')}
      style={styles.month}
    />
  );

  return (
    <Sheet
      ref={sheetRef}
      title={getLabel(question.label)}
      footer={
        <Button
          variant="soft"
          title={t('format.today')}
          onPress={() => selectDate(today.format('YYYY-MM-DD'))}
        />
      }
      onClose={onClose}
    >
      <MonthBar
        month={month}
        isChoosing={unit !== 'day'}
        onChange={newMonth => showMonth(newMonth, 'day')}
        onToggle={() => setUnit(unit === 'day' ? 'year' : 'day')}
      />
      <View style={styles.grid}>
        {unit === 'day' && (
          <DayGrid month={month} value={value} onSelect={selectDate} />
        )}
        {unit === 'month' && (
          <View style={styles.cells}>{monthNamesShort.map(renderMonth)}</View>
        )}
        {unit === 'year' && (
          <View style={styles.cells}>
            {listYears(today.year() + 1).map(renderYear)}
          </View>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Six weeks and the weekday names, so that the sheet keeps its height from month to month.
  grid: { minHeight: 6 * SIZES.target + SPACING.xl },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  year: { width: '25%' },
  month: { width: '33.3%', minHeight: 72 },
});

export default DateSheet;

import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LocaleConfig } from 'react-native-calendars';

import useFormat from '../../../Hooks/useFormat';

const SAMPLE_SUNDAY = dayjs('2023-01-01');

/**
 * Returns the month and weekday names of the app's language, and gives them to
 * react-native-calendars, which announces each month from a global setting.
 */
const useCalendarLocale = () => {
  const { i18n } = useTranslation();
  const { formatPattern } = useFormat();

  return useMemo(() => {
    const listNames = (length, unit, pattern) =>
      Array.from({ length }, (_, index) =>
        formatPattern(SAMPLE_SUNDAY.add(index, unit), pattern),
      );
    const locale = {
      monthNames: listNames(12, 'month', 'MMMM'),
      monthNamesShort: listNames(12, 'month', 'MMM'),
      dayNames: listNames(7, 'day', 'dddd'),
      dayNamesShort: listNames(7, 'day', 'ddd'),
    };
    LocaleConfig.locales[i18n.language] = locale;
    LocaleConfig.defaultLocale = i18n.language;
    return locale;
  }, [i18n.language, formatPattern]);
};

export default useCalendarLocale;

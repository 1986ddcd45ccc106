import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt-br';

const DATE_LOCALES = { en: 'en', es: 'es', pt: 'pt-br' };
// Grouped digits such as "20.000" would suggest typing an ambiguous number.
const NUMBER_OPTIONS = { maximumFractionDigits: 10, useGrouping: false };
const NUMBER_FORMATS = {
  en: new Intl.NumberFormat('en', NUMBER_OPTIONS),
  es: new Intl.NumberFormat('es-419', NUMBER_OPTIONS),
  pt: new Intl.NumberFormat('pt-BR', NUMBER_OPTIONS),
};
const BYTE_UNITS = [
  { symbol: 'GB', size: 1e9 },
  { symbol: 'MB', size: 1e6 },
  { symbol: 'KB', size: 1e3 },
];

const findByteUnit = bytes =>
  BYTE_UNITS.find(unit => bytes >= unit.size) ?? BYTE_UNITS.at(-1);

const padTwoDigits = number => String(number).padStart(2, '0');

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns "12:47", or "1:02:03" from one hour on. */
export const formatDuration = durationS => {
  const totalSeconds = Math.floor(durationS ?? 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** Returns `serverUrl` without "https://"; any other scheme stays visible. */
export const formatServerUrl = serverUrl =>
  serverUrl.replace(/^https:\/\//, '');

const createNumberFormatters = ({ t, language }) => {
  const formatNumber = number => NUMBER_FORMATS[language].format(number);

  const formatInUnit = (bytes, unit) => {
    const amount = bytes / unit.size;
    if (unit.symbol === 'KB') {
      return formatNumber(Math.ceil(amount));
    }
    return formatNumber(Number(amount.toFixed(amount < 10 ? 1 : 0)));
  };

  const formatBytes = bytes => {
    const unit = findByteUnit(bytes);
    return `${formatInUnit(bytes, unit)}\u00A0${unit.symbol}`;
  };

  const formatByteProgress = (sentBytes, totalBytes) =>
    t('format.progress', {
      sent: formatInUnit(sentBytes, findByteUnit(totalBytes)),
      total: formatBytes(totalBytes),
    });

  return { formatNumber, formatBytes, formatByteProgress };
};

const createDateFormatters = ({ t, language, clock }) => {
  const formatPattern = (value, pattern) =>
    dayjs(value).locale(DATE_LOCALES[language]).format(pattern);

  const isToday = instant => dayjs(instant).isSame(clock.getNow(), 'day');

  const formatTime = instant => formatPattern(instant, 'H:mm');

  const formatDay = (instant, context) => {
    const now = dayjs(clock.getNow());
    if (isToday(instant)) {
      return t('format.today', { context });
    }
    if (now.subtract(1, 'day').isSame(instant, 'day')) {
      return t('format.yesterday', { context });
    }
    return formatPattern(
      instant,
      now.isSame(instant, 'year') ? 'D MMM' : 'D MMM YYYY',
    );
  };

  const formatDateTime = (instant, { isInSentence = false } = {}) =>
    `${formatDay(
      instant,
      isInSentence ? 'inSentence' : undefined,
    )}, ${formatTime(instant)}`;

  // Day.js parses YYYY-MM-DD as a local date, so no time zone shifts the day.
  const formatDate = isoDate => formatPattern(isoDate, t('format.datePattern'));

  return { isToday, formatPattern, formatTime, formatDateTime, formatDate };
};

/** Returns the formatters of `language`. An instant is milliseconds or ISO 8601 text. */
export const createFormatters = options => ({
  formatDuration,
  ...createNumberFormatters(options),
  ...createDateFormatters(options),
});

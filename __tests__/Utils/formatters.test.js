import { createI18n } from '../../src/Locales/createI18n';
import {
  createFormatters,
  formatDuration,
  formatServerUrl,
} from '../../src/Utils/formatters';

const NOW = new Date(2027, 0, 11, 14, 0).getTime();

const getFormatters = language =>
  createFormatters({
    t: createI18n(language).t,
    language,
    clock: { getNow: () => NOW },
  });

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [767, '12:47'],
  [3723, '1:02:03'],
])('formatDuration writes %d seconds as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['en', 200, '1\u00A0KB'],
  ['en', 1234567, '1.2\u00A0MB'],
  ['pt', 1234567, '1,2\u00A0MB'],
  ['en', 79400000, '79\u00A0MB'],
  ['en', 2500000000, '2.5\u00A0GB'],
])('formatBytes in %s writes %d as %s', (language, bytes, expected) => {
  expect(getFormatters(language).formatBytes(bytes)).toBe(expected);
});

test('formatByteProgress writes both amounts in the unit of the total', () => {
  expect(getFormatters('en').formatByteProgress(500000, 79000000)).toBe(
    '0.5 of 79\u00A0MB',
  );
});

test.each([
  ['en', new Date(2027, 0, 11, 9, 12), 'Today, 9:12'],
  ['es', new Date(2027, 0, 10, 23, 59), 'Ayer, 23:59'],
  ['pt', new Date(2027, 0, 8, 11, 5), '8 jan, 11:05'],
  ['en', new Date(2026, 11, 30, 8, 0), '30 Dec 2026, 8:00'],
])('formatDateTime in %s writes %p as %s', (language, date, expected) => {
  expect(getFormatters(language).formatDateTime(date.toISOString())).toBe(
    expected,
  );
});

test.each([
  ['en', '4 January 2027'],
  ['es', '4 de enero de 2027'],
  ['pt', '4 de janeiro de 2027'],
])('formatDate in %s writes a date answer as %s', (language, expected) => {
  expect(getFormatters(language).formatDate('2027-01-04')).toBe(expected);
});

test('formatServerUrl keeps the scheme of an unencrypted address', () => {
  expect(formatServerUrl('http://campo.example.org')).toBe(
    'http://campo.example.org',
  );
});

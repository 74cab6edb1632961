import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';

import { formatDateTime, formatTime } from './clockFormat';

test.each([
  ['00:05', '12:05 AM'],
  ['09:00', '9:00 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is %s on the 12-hour clock', (time, expected) => {
  expect(formatTime(`2027-06-11T${time}`, { ...US_LOCALE, uses24HourClock: false })).toBe(expected);
});

test('a US device with the 24-hour switch on shows the month first and 13:00', () => {
  expect(formatDateTime('2027-06-11T13:00', US_LOCALE)).toBe('Fri, Jun 11 · 13:00');
});

test('a German device shows the day first', () => {
  expect(formatDateTime('2027-06-11T03:00', GERMAN_LOCALE)).toBe('Fri 11 Jun · 03:00');
});

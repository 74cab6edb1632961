import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale, isDayBeforeMonth } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test("the locale comes from the device's first language and calendar", () => {
  getLocales.mockReturnValue([
    {
      languageTag: 'de-DE',
      decimalSeparator: ',',
      currencySymbol: '€',
      measurementSystem: 'metric',
    },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, timeZone: 'Europe/Berlin' }]);

  expect(getDeviceLocale()).toEqual({
    decimalMark: ',',
    currencySymbol: '€',
    measurementSystem: 'metric',
    uses24HourClock: true,
    isDayBeforeMonth: true,
    timeZone: 'Europe/Berlin',
  });
});

test.each(['en-GB', 'de-DE', 'fr-CA', 'ar-EG', 'hi-IN'])('%s puts the day first', (languageTag) => {
  expect(isDayBeforeMonth(languageTag)).toBe(true);
});

test.each(['en-US', 'en-CA', 'ja-JP', 'ko-KR', 'hu-HU'])(
  '%s puts the month first',
  (languageTag) => {
    expect(isDayBeforeMonth(languageTag)).toBe(false);
  },
);

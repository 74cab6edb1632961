import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/locale';

/** Reads the order from a formatted 22 November, since expo-localization does not report it. */
export function isDayBeforeMonth(languageTag: string): boolean {
  const formatSample = (options: Intl.DateTimeFormatOptions): string =>
    new Date(2027, 10, 22).toLocaleDateString(languageTag, options);
  return formatSample({ day: 'numeric', month: 'short' }).startsWith(
    formatSample({ day: 'numeric' }).slice(0, 2),
  );
}

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    currencySymbol: locale.currencySymbol ?? '',
    measurementSystem: locale.measurementSystem ?? 'metric',
    uses24HourClock: calendar.uses24hourClock ?? false,
    isDayBeforeMonth: isDayBeforeMonth(locale.languageTag),
    timeZone: calendar.timeZone ?? '',
  };
}

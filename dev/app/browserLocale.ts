import countryToCurrency from 'country-to-currency';

import type { DeviceLocale, MeasurementSystem } from '@/domain/locale';
import { isDayBeforeMonth } from '@/platform/deviceLocale';

const CURRENCIES: Record<string, string> = countryToCurrency;
const MEASUREMENT_SYSTEMS: Record<string, MeasurementSystem> = { US: 'us', GB: 'uk' };

/**
 * A browser reports no currency or units, so they come from its language's region.
 * `?locale=fr-CA` previews another region, and `?locale=en-US-u-hc-h23` the 24-hour clock.
 */
export function getBrowserLocale(): DeviceLocale {
  const languageTag = new URLSearchParams(location.search).get('locale') ?? navigator.language;
  const region = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const moneyParts = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: CURRENCIES[region] ?? 'USD',
  }).formatToParts(1);
  const clockOptions = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    decimalMark: (0.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    currencySymbol: moneyParts.find((part) => part.type === 'currency')?.value ?? '',
    measurementSystem: MEASUREMENT_SYSTEMS[region] ?? 'metric',
    uses24HourClock: !clockOptions.hour12,
    isDayBeforeMonth: isDayBeforeMonth(languageTag),
    timeZone: clockOptions.timeZone,
  };
}

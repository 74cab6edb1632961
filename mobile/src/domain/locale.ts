import type { DecimalMark } from './numberEntry';

export type MeasurementSystem = 'us' | 'uk' | 'metric';

/** The device's regional preferences. The app's own text is English in every locale. */
export interface DeviceLocale {
  decimalMark: DecimalMark;
  currencySymbol: string;
  measurementSystem: MeasurementSystem;
  uses24HourClock: boolean;
  isDayBeforeMonth: boolean;
  timeZone: string;
}

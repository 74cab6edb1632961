import { type ClockReading, toUtcDate } from './clock';
import type { DeviceLocale } from './locale';

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export interface TimeParts {
  digits: string;
  period: 'AM' | 'PM' | null;
}

export function getTimeParts(reading: ClockReading, locale: DeviceLocale): TimeParts {
  if (locale.uses24HourClock) return { digits: reading.slice(-'HH:mm'.length), period: null };
  const hours = toUtcDate(reading).getUTCHours();
  return {
    digits: `${hours % 12 || 12}${reading.slice(-':mm'.length)}`,
    period: hours < 12 ? 'AM' : 'PM',
  };
}

/** "6:30 PM" or "18:30". */
export function formatTime(reading: ClockReading, locale: DeviceLocale): string {
  const { digits, period } = getTimeParts(reading, locale);
  return period ? `${digits} ${period}` : digits;
}

/** "Fri". */
export function formatWeekday(reading: ClockReading): string {
  return WEEKDAYS[toUtcDate(reading).getUTCDay()] ?? '';
}

/** "Fri, Jun 11" or "Fri 11 Jun". */
export function formatDate(reading: ClockReading, locale: DeviceLocale): string {
  const date = toUtcDate(reading);
  const weekday = formatWeekday(reading);
  const month = MONTHS[date.getUTCMonth()] ?? '';
  const day = date.getUTCDate();
  return locale.isDayBeforeMonth ? `${weekday} ${day} ${month}` : `${weekday}, ${month} ${day}`;
}

/** "Fri, Jun 11 · 6:30 PM". */
export function formatDateTime(reading: ClockReading, locale: DeviceLocale): string {
  return `${formatDate(reading, locale)} · ${formatTime(reading, locale)}`;
}

/** "Fri, Jun 11, 2027 · 6:30 PM" or "Fri 11 Jun 2027 · 18:30", for records that are kept. */
export function formatFullDateTime(reading: ClockReading, locale: DeviceLocale): string {
  const separator = locale.isDayBeforeMonth ? ' ' : ', ';
  const year = toUtcDate(reading).getUTCFullYear();
  return `${formatDate(reading, locale)}${separator}${year} · ${formatTime(reading, locale)}`;
}

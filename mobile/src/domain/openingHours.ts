import { formatTime } from './clockFormat';
import type { DeviceLocale } from './locale';

const DAY_NAMES: Record<string, string> = {
  mo: 'Mon',
  tu: 'Tue',
  we: 'Wed',
  th: 'Thu',
  fr: 'Fri',
  sa: 'Sat',
  su: 'Sun',
  ph: 'Holidays',
};
const EVERY_DAY = 'Every day';
const ALL_DAY = 'Open 24 hours';

const DAY = `(?:${Object.keys(DAY_NAMES).join('|')})\\b`;
const RULE_PATTERN = new RegExp(`^(${DAY}(?:\\s*[-,]\\s*${DAY})*):?\\s+(.+)$`, 'i');
/** A comma starts a new rule only between hours and a day: "Mo 08:00-12:00, Tu off". */
const RULE_COMMA_PATTERN = new RegExp(`(\\d|off),\\s*(?=${DAY})`, 'gi');
const TIME_RANGE_PATTERN = /^([0-4]\d:[0-5]\d)\s*-\s*([0-4]\d:[0-5]\d)$/;

export interface OpeningHoursRow {
  /** Null when the rule's days could not be read; `hours` then holds the whole rule. */
  days: string | null;
  hours: string[];
}

function formatDays(selector: string): string {
  if (/^mo\s*-\s*su$/i.test(selector)) return EVERY_DAY;
  return selector
    .replace(/\w+/g, (day) => DAY_NAMES[day.toLowerCase()] ?? day)
    .replace(/\s*-\s*/g, '–')
    .replace(/\s*,\s*/g, ', ');
}

/** The syntax runs past midnight: "26:00" is 02:00 on the next day. */
function formatTimeOfDay(time: string, locale: DeviceLocale): string {
  const hours = String(Number(time.slice(0, 2)) % 24).padStart(2, '0');
  return formatTime(`2000-01-01T${hours}${time.slice(2)}`, locale);
}

function formatHours(text: string, locale: DeviceLocale): string[] | null {
  if (/^(off|closed)$/i.test(text)) return ['Closed'];
  if (text === '24/7' || text === '00:00-24:00') return [ALL_DAY];
  const ranges: string[] = [];
  for (const range of text.split(',')) {
    const [, opens, closes] = TIME_RANGE_PATTERN.exec(range.trim()) ?? [];
    if (!opens || !closes) return null;
    ranges.push(`${formatTimeOfDay(opens, locale)} – ${formatTimeOfDay(closes, locale)}`);
  }
  return ranges;
}

/**
 * Turns OpenStreetMap's `opening_hours` into one row per rule, on the device's clock. Anything beyond
 * weekdays and HH:MM ranges (seasons, comments, "9-5") is kept as written rather than guessed at.
 */
export function formatOpeningHours(openingHours: string, locale: DeviceLocale): OpeningHoursRow[] {
  const rules = openingHours.replace(RULE_COMMA_PATTERN, '$1;').split(';');
  return rules
    .map((rule) => rule.trim())
    .filter((rule) => rule !== '')
    .map((rule) => {
      const [, selector, hoursText = rule] = RULE_PATTERN.exec(rule) ?? [];
      const hours = formatHours(hoursText, locale);
      if (selector) return { days: formatDays(selector), hours: hours ?? [hoursText] };
      return hours ? { days: EVERY_DAY, hours } : { days: null, hours: [rule] };
    });
}

import * as v from 'valibot';

import { MINUTES_PER_DAY, MS_PER_MINUTE } from './duration';
import { getUtcOffset } from './timeZones';

/**
 * What a wall clock shows, as `YYYY-MM-DDTHH:mm`, with no zone attached.
 * An instant, by contrast, is a number of milliseconds since the Unix epoch.
 */
export type ClockReading = string;

export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const clockReadingSchema = v.pipe(timestampSchema, v.isoDateTime());

/** A Date whose UTC fields hold `reading`. */
export function toUtcDate(reading: ClockReading): Date {
  return new Date(`${reading}:00Z`);
}

function readUtcClock(instant: number): ClockReading {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function shiftInstant(instant: number, minutes: number): number {
  return instant + minutes * MS_PER_MINUTE;
}

export function truncateToMinute(instant: number): number {
  return Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function getMinutesBetween(fromInstant: number, toInstant: number): number {
  return Math.round((toInstant - fromInstant) / MS_PER_MINUTE);
}

/** Moves the clock's hands, with no regard to daylight saving time. */
export function shiftClockReading(reading: ClockReading, minutes: number): ClockReading {
  return readUtcClock(shiftInstant(toUtcDate(reading).getTime(), minutes));
}

/** An undefined `zone` is the device's. */
export function toClockReading(instant: number, zone: string | undefined): ClockReading {
  return readUtcClock(shiftInstant(instant, getUtcOffset(zone, instant)));
}

/** A reading that a clock change repeats has two instants; one that it skips moves forward. */
export function findInstants(reading: ClockReading, zone: string | undefined): number[] {
  const utcInstant = toUtcDate(reading).getTime();
  const applyOffsetFrom = (minutesAway: number): number =>
    shiftInstant(utcInstant, -getUtcOffset(zone, shiftInstant(utcInstant, minutesAway)));
  const beforeChange = applyOffsetFrom(-MINUTES_PER_DAY);
  const afterChange = applyOffsetFrom(MINUTES_PER_DAY);
  const isMatch = (instant: number): boolean => toClockReading(instant, zone) === reading;
  const matches = [...new Set([beforeChange, afterChange])].filter(isMatch);
  return matches.length > 0 ? matches : [beforeChange];
}

/** A reading that a clock change repeats gives its first instant. */
export function toInstant(reading: ClockReading, zone: string | undefined): number {
  return Math.min(...findInstants(reading, zone));
}

export function isSameDay(first: ClockReading, second: ClockReading): boolean {
  return first.split('T')[0] === second.split('T')[0];
}

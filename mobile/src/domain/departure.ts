import * as v from 'valibot';

import { clockReadingSchema, toInstant } from './clock';
import { describeDuration, MINUTES_PER_DAY } from './duration';

/** `zone` is the device's zone when the trip was planned. */
export const departureSchema = v.variant('mode', [
  v.object({ mode: v.literal('now') }),
  v.object({
    mode: v.literal('pinned'),
    instant: v.number(),
    zone: v.string(),
    /** The arrival instant at the last Calculate. */
    arrival: v.number(),
  }),
  // A clock reading rather than an instant, so that it survives a change of start zone.
  v.object({ mode: v.literal('picked'), reading: clockReadingSchema, zone: v.string() }),
]);
export type Departure = v.InferOutput<typeof departureSchema>;

/** A pinned "now" returns to live this long after its arrival. */
export const PIN_EXPIRY_MINUTES = 12 * 60;

export function getDepartureInstant(departure: Departure, startZone: string, now: number): number {
  switch (departure.mode) {
    case 'now':
      return now;
    case 'pinned':
      return departure.instant;
    case 'picked':
      return toInstant(departure.reading, startZone);
  }
}

export function getPlanningZone(departure: Departure, deviceZone: string): string {
  return departure.mode === 'now' ? deviceZone : departure.zone;
}

/** "3 h", or "12 days" once hours stop being useful. */
export function describeElapsed(minutes: number): string {
  const dayCount = Math.floor(minutes / MINUTES_PER_DAY);
  return dayCount >= 2 ? `${dayCount} days` : describeDuration(minutes);
}

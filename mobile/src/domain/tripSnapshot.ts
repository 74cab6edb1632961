import * as v from 'valibot';

import { clockReadingSchema } from './clock';
import type { DeviceLocale } from './locale';
import { getDepartureReading } from './trip';
import { type CalculatedTrip, tripInputSchema, tripResultSchema } from './tripRecords';

/** A trip as Results showed it. The optional fields fix all that would depend on the device. */
export const tripSnapshotSchema = v.object({
  input: tripInputSchema,
  result: tripResultSchema,
  departureReading: v.optional(clockReadingSchema),
  formats: v.optional(
    v.object({
      currencySymbol: v.string(),
      uses24HourClock: v.boolean(),
      isDayBeforeMonth: v.boolean(),
    }),
  ),
});
export type TripSnapshot = v.InferOutput<typeof tripSnapshotSchema>;

export function createTripSnapshot(
  { input, result }: CalculatedTrip,
  { currencySymbol, uses24HourClock, isDayBeforeMonth }: DeviceLocale,
): TripSnapshot {
  return {
    input,
    result,
    departureReading: getDepartureReading(input),
    formats: { currencySymbol, uses24HourClock, isDayBeforeMonth },
  };
}

export function getSnapshotLocale(
  snapshot: TripSnapshot,
  deviceLocale: DeviceLocale,
): DeviceLocale {
  return { ...deviceLocale, ...snapshot.formats };
}

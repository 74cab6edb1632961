import * as v from 'valibot';

import { clockReadingSchema, timestampSchema } from './clock';
import { MAX_STOP_COUNT, STOP_MODES } from './stops';
import { tripDraftSchema } from './tripDraft';
import { DISTANCE_UNITS, ECONOMY_UNITS, PRICE_UNITS } from './units';

const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const tripInputSchema = v.object({
  distance: amountSchema,
  distanceUnit: v.picklist(DISTANCE_UNITS),
  speed: amountSchema,
  departure: timestampSchema,
  tzOffsetHours: v.number(),
  stopMode: v.picklist(STOP_MODES),
  stopCount: v.pipe(amountSchema, v.integer(), v.maxValue(MAX_STOP_COUNT)),
  avgStopMin: amountSchema,
  stopMins: v.pipe(v.array(amountSchema), v.maxLength(MAX_STOP_COUNT)),
  fuelEconomy: v.nullable(amountSchema),
  economyUnit: v.picklist(ECONOMY_UNITS),
  fuelPrice: v.nullable(amountSchema),
  chartIncrement: amountSchema,
  updatedAt: v.string(),
  /** An IANA name. Defaults to the device's zone. */
  startZone: v.optional(v.string()),
  /** Defaults to the unit that goes with `economyUnit`. */
  priceUnit: v.optional(v.picklist(PRICE_UNITS)),
  /** The fields as entered. Its measures take precedence over the rounded conversions above. */
  draft: v.optional(tripDraftSchema),
});
export type TripInput = v.InferOutput<typeof tripInputSchema>;

const arrivalEntries = {
  totalMin: amountSchema,
  arriveStart: clockReadingSchema,
  arriveDest: clockReadingSchema,
};

const chartRowSchema = v.object({ speed: amountSchema, ...arrivalEntries, deltaMin: v.number() });
export type ChartRow = v.InferOutput<typeof chartRowSchema>;

export const tripResultSchema = v.object({
  driveMin: amountSchema,
  stopMin: amountSchema,
  ...arrivalEntries,
  /** In the volume unit of the input's `economyUnit`. */
  fuelUnits: v.nullable(amountSchema),
  fuelCost: v.nullable(amountSchema),
  chartRows: v.array(chartRowSchema),
});
export type TripResult = v.InferOutput<typeof tripResultSchema>;

export interface CalculatedTrip {
  input: TripInput;
  result: TripResult;
}

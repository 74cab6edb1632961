import * as v from 'valibot';

import { toExact } from './exact';
import type { Measure } from './measure';
import { convertUnit, type DistanceUnit, type LengthUnit } from './units';

const SECONDS_PER_HOUR = 3600;

const tripEndpointSchema = v.object({ label: v.string(), zone: v.string() });

/** What a trip keeps of the route whose distance it uses. The line itself is never stored. */
export const tripRouteSchema = v.object({
  start: tripEndpointSchema,
  end: tripEndpointSchema,
  distanceMeters: v.number(),
  durationSec: v.number(),
});
export type TripRoute = v.InferOutput<typeof tripRouteSchema>;

type RouteTotals = Pick<TripRoute, 'distanceMeters' | 'durationSec'>;

export function getRouteDistance(route: RouteTotals): Measure<LengthUnit> {
  return { text: toExact(route.distanceMeters).toString(), unit: 'm' };
}

/** The router's own average speed in `unit` per hour, or `null` for a route of no length. */
export function getRouteSpeed(route: RouteTotals, unit: DistanceUnit): number | null {
  if (route.distanceMeters === 0 || route.durationSec === 0) return null;
  const distance = convertUnit(toExact(route.distanceMeters), 'm', unit).valueOf();
  return (distance * SECONDS_PER_HOUR) / route.durationSec;
}

/** "Denver, CO to Las Vegas, NV". */
export function describeRoute({ start, end }: TripRoute): string {
  return `${start.label} to ${end.label}`;
}

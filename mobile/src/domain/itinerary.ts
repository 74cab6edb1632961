import type Fraction from 'fraction.js';

import { type ClockReading, getMinutesBetween, shiftInstant, toClockReading } from './clock';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from './duration';
import { roundHalfUp, toExact } from './exact';
import { validateSpeed, validateStopMinutes } from './fieldRules';
import { isRouteApplied, type RouteEstimate, toTripRoute } from './route';
import { getCoordinateAt } from './routeGeometry';
import { getStopMinutes } from './stopEdits';
import { getStopPositions } from './stops';
import { findZoneAt, getZoneName } from './timeZones';
import { calculateArrival, getExactDistance, getExactSpeed, sumStopMinutes } from './trip';
import { getShownText, type TripDraft } from './tripDraft';
import type { TripInput } from './tripRecords';
import { type DeviceClock, toTripInput } from './tripResolution';
import { getRouteDistance, type TripRoute } from './tripRoute';
import { validateDriveLength } from './tripValidation';

export interface ItineraryStop {
  position: number;
  /** `null` while the stop's field is blank or invalid. It then takes no time. */
  minutes: number | null;
}

/** The trip's departure, speed and stops laid along a route. Positions are fractions of its distance. */
export interface Itinerary {
  route: RouteEstimate;
  tripRoute: TripRoute;
  draft: TripDraft;
  /** The trip as it would be with this route's distance. */
  input: TripInput;
  /** In `input.distanceUnit`. */
  distance: number;
  exactDriveMin: Fraction;
  stops: ItineraryStop[];
  /** False while the trip has no valid speed, and the route's own average stands in. */
  hasOwnSpeed: boolean;
  isApplied: boolean;
}

export interface LocalTime {
  reading: ClockReading;
  /** "MDT", or "destination time" where the user's offset overrules the zone. */
  zoneName: string;
}

export function createItinerary(
  route: RouteEstimate,
  draft: TripDraft,
  clock: DeviceClock,
): Itinerary {
  const tripRoute = toTripRoute(route);
  const routedDraft = { ...draft, route: tripRoute, distance: getRouteDistance(route) };
  const input = toTripInput(routedDraft, clock);
  const distance = getExactDistance(input);
  const speedError =
    validateSpeed(getShownText(draft, 'speed'), draft.distanceUnit) ??
    validateDriveLength(routedDraft);
  return {
    route,
    tripRoute,
    draft,
    input,
    distance: distance.valueOf(),
    exactDriveMin: speedError
      ? toExact(route.durationSec).div(SECONDS_PER_MINUTE)
      : distance.div(getExactSpeed(input)).mul(MINUTES_PER_HOUR),
    stops: getStopPositions(draft).map((position, index) => {
      const text = getStopMinutes(draft, index);
      return { position, minutes: validateStopMinutes(text) ? null : Number(text) };
    }),
    hasOwnSpeed: !speedError,
    isApplied: isRouteApplied(draft, tripRoute),
  };
}

/** A stop at `position` itself is still ahead, except at the end of the route. */
export function countStopsBefore({ stops }: Itinerary, position: number): number {
  return stops.filter((stop) => stop.position < position || position === 1).length;
}

/** When the plan reaches `position`, having made its first `stopCount` stops. */
export function getPlannedInstant(
  itinerary: Itinerary,
  position: number,
  stopCount = countStopsBefore(itinerary, position),
): number {
  const { input, exactDriveMin, stops } = itinerary;
  const driveMin = roundHalfUp(exactDriveMin.mul(toExact(position)));
  const stopMin = sumStopMinutes(stops.slice(0, stopCount).map((stop) => stop.minutes ?? 0));
  return shiftInstant(Date.parse(input.departure), driveMin + stopMin);
}

function getZoneAt({ route, tripRoute }: Itinerary, position: number): string {
  // The line ends on the nearest road, which may lie across a zone border from the address.
  if (position === 0) return tripRoute.start.zone;
  if (position === 1) return tripRoute.end.zone;
  return findZoneAt(getCoordinateAt(route.polyline, position));
}

/** What clocks at `position` show. An offset that the user set applies once the end's zone is entered. */
export function getLocalTime(itinerary: Itinerary, position: number, instant: number): LocalTime {
  const { draft, input, tripRoute } = itinerary;
  const zone = getZoneAt(itinerary, position);
  const reading = toClockReading(instant, zone);
  const { arriveStart, arriveDest } = calculateArrival(
    input,
    getMinutesBetween(Date.parse(input.departure), instant),
  );
  const isInEndZone =
    position === 1 ||
    (reading !== arriveStart && reading === toClockReading(instant, tripRoute.end.zone));
  const isOverruled = draft.tzOffsetHours !== null && isInEndZone && reading !== arriveDest;
  return isOverruled
    ? { reading: arriveDest, zoneName: 'destination time' }
    : { reading, zoneName: getZoneName(zone, instant) };
}

export function getPlannedTime(
  itinerary: Itinerary,
  position: number,
  stopCount?: number,
): LocalTime {
  return getLocalTime(itinerary, position, getPlannedInstant(itinerary, position, stopCount));
}

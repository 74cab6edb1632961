import { type ClockReading, getMinutesBetween, isSameDay, toUtcDate } from './clock';
import { formatDate, formatTime, formatWeekday } from './clockFormat';
import { describeDuration, formatDuration, MINUTES_PER_DAY, SECONDS_PER_MINUTE } from './duration';
import { roundHalfUp, toExact } from './exact';
import { getPlannedTime, type Itinerary, type ItineraryStop } from './itinerary';
import type { DeviceLocale } from './locale';
import { formatMeasure } from './measure';
import { formatDistance, formatSpeed } from './quantityFormat';
import type { RouteEstimate } from './route';
import { getDepartureReading } from './trip';
import { getShownText } from './tripDraft';
import { getRouteSpeed } from './tripRoute';
import type { DistanceUnit } from './units';

export const NO_ROUTE_MESSAGE = 'No drivable route';
export const SAME_PLACE_MESSAGE = 'The start and the end are the same place.';

/** Distances along a route of at least this many units are whole numbers. */
const LONG_ROUTE_DISTANCE = 50;
/** Past this a weekday alone could mean two dates. */
const MAX_WEEKDAY_MINUTES = 6 * MINUTES_PER_DAY;

/** "748.3", rounded as the Calculator's field shows it. */
export function formatMeters(meters: number, unit: DistanceUnit, decimalCount = 1): string {
  return formatMeasure({ text: toExact(meters).toString(), unit: 'm' }, unit, decimalCount);
}

export function describeRouterTime({ durationSec }: RouteEstimate): string {
  return `Router’s time ${formatDuration(durationSec / SECONDS_PER_MINUTE)}`;
}

/** The distances before and after `position`, rounded so that their sum is constant. */
export function splitDistance(
  { distance, input }: Itinerary,
  position: number,
): { covered: string; remaining: string } {
  const decimalCount = distance >= LONG_ROUTE_DISTANCE ? 0 : 1;
  const covered = roundHalfUp(toExact(distance * position), decimalCount);
  const total = roundHalfUp(toExact(distance), decimalCount);
  return {
    covered: formatDistance(covered, input.distanceUnit, decimalCount),
    remaining: formatDistance(total - covered, input.distanceUnit, decimalCount),
  };
}

/** "Sat", or `null` on the day of departure. */
function describeDayChange(
  { input }: Itinerary,
  reading: ClockReading,
  locale: DeviceLocale,
): string | null {
  const departure = getDepartureReading(input);
  if (isSameDay(departure, reading)) return null;
  const elapsedMin = getMinutesBetween(
    toUtcDate(departure).getTime(),
    toUtcDate(reading).getTime(),
  );
  return elapsedMin > MAX_WEEKDAY_MINUTES ? formatDate(reading, locale) : formatWeekday(reading);
}

/** "1:05 PM MDT", or "Sat 1:05 AM MDT" after the day of departure. */
function describePlannedTime(itinerary: Itinerary, position: number, locale: DeviceLocale): string {
  const { reading, zoneName } = getPlannedTime(itinerary, position);
  const day = describeDayChange(itinerary, reading, locale);
  return [day, formatTime(reading, locale), zoneName].filter(Boolean).join(' ');
}

/** "Here by 1:05 PM MDT" and "374 mi in · 374 mi to go". */
export function describePosition(
  itinerary: Itinerary,
  position: number,
  locale: DeviceLocale,
): { title: string; detail: string } {
  const { covered, remaining } = splitDistance(itinerary, position);
  return {
    title: `Here by ${describePlannedTime(itinerary, position, locale)}`,
    detail: `${covered} in · ${remaining} to go`,
  };
}

export interface RowTime {
  time: string;
  /** The day if it has changed, and the zone unless the whole trip is in one. May be empty. */
  timeCaption: string;
}

/** An itinerary row's time at `position`, after the first `stopCount` stops. */
export function describeRowTime(
  itinerary: Itinerary,
  position: number,
  stopCount: number,
  locale: DeviceLocale,
): RowTime {
  const { reading, zoneName } = getPlannedTime(itinerary, position, stopCount);
  const isOnlyZone = [0, 1].every((end) => getPlannedTime(itinerary, end).zoneName === zoneName);
  const captionParts = [describeDayChange(itinerary, reading, locale), !isOnlyZone && zoneName];
  return {
    time: formatTime(reading, locale),
    timeCaption: captionParts.filter(Boolean).join(' · '),
  };
}

/** "187 mi · 20 min". */
export function describeStop(itinerary: Itinerary, { position, minutes }: ItineraryStop): string {
  const duration = minutes === null ? 'needs minutes' : describeDuration(minutes);
  return `${splitDistance(itinerary, position).covered} · ${duration}`;
}

/** "Router’s time 11:00 · yours 11:30". Neither includes stops. */
export function compareDriveTimes({ route, hasOwnSpeed, exactDriveMin }: Itinerary): string {
  const routerTime = describeRouterTime(route);
  return hasOwnSpeed
    ? `${routerTime} · yours ${formatDuration(roundHalfUp(exactDriveMin))}`
    : routerTime;
}

/** Why the itinerary may differ from Results. */
export function describeAssumptions({ route, draft, isApplied, hasOwnSpeed }: Itinerary): string {
  if (route.distanceMeters === 0) return SAME_PLACE_MESSAGE;
  const unit = draft.distanceUnit;
  const tripDistance = getShownText(draft, 'distance');
  const routeSpeed = getRouteSpeed(route, unit);
  const sentences = [];
  if (!isApplied)
    sentences.push(
      tripDistance
        ? `Your trip uses ${tripDistance} ${unit}, not this route.`
        : 'Not in your trip yet.',
    );
  if (!hasOwnSpeed && routeSpeed !== null)
    sentences.push(`Times use the route’s ${formatSpeed(routeSpeed, unit, 0)} average.`);
  return sentences.join(' ');
}

/** "1:00 late. The plan was 19:00 CDT." A `null` delay means that no departure is set. */
export function describeDelay(
  itinerary: Itinerary,
  delayMin: number | null,
  locale: DeviceLocale,
): string {
  if (delayMin === null)
    return 'Set your departure in the Calculator to see how early or late that is.';
  if (delayMin === 0) return 'Right on time.';
  const delay = `${formatDuration(delayMin)} ${delayMin > 0 ? 'late' : 'early'}`;
  return `${delay}. The plan was ${describePlannedTime(itinerary, 1, locale)}.`;
}

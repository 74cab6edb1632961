import { describeDuration, formatSign, formatSignedDuration, MINUTES_PER_HOUR } from './duration';
import { formatCount } from './quantityFormat';
import { getUtcOffset, getZoneName } from './timeZones';
import type { TripRoute } from './tripRoute';

export const MIN_OFFSET_HOURS = -12;
export const MAX_OFFSET_HOURS = 14;
const STEP_HOURS = 0.5;

/** Hours that the destination's clocks are ahead of the start's at `instant`. */
export function suggestOffsetHours({ start, end }: TripRoute, instant: number): number {
  return (getUtcOffset(end.zone, instant) - getUtcOffset(start.zone, instant)) / MINUTES_PER_HOUR;
}

/** The next half-hour step within the limits. */
export function stepOffsetHours(hours: number, direction: 1 | -1): number {
  const stepIndex = direction > 0 ? Math.floor(hours / STEP_HOURS) : Math.ceil(hours / STEP_HOURS);
  return Math.min(
    Math.max((stepIndex + direction) * STEP_HOURS, MIN_OFFSET_HOURS),
    MAX_OFFSET_HOURS,
  );
}

function isOnStep(hours: number): boolean {
  return (
    Number.isInteger(hours / STEP_HOURS) && hours >= MIN_OFFSET_HOURS && hours <= MAX_OFFSET_HOURS
  );
}

/** "−1 h", "+5.5 h", "0 h" or "+0:15". */
export function formatOffset(hours: number): string {
  if (!isOnStep(hours)) return formatSignedDuration(hours * MINUTES_PER_HOUR);
  return `${formatSign(hours)}${Math.abs(hours)} h`;
}

function compareClocks(destination: string, start: string, hours: number): string {
  if (hours === 0) return `${destination} is on the same time as ${start}.`;
  const amount = Number.isInteger(hours)
    ? formatCount(Math.abs(hours), 'hour')
    : describeDuration(hours * MINUTES_PER_HOUR);
  return `${destination} is ${amount} ${hours > 0 ? 'ahead of' : 'behind'} ${start}.`;
}

export function describeOffset(hours: number): string {
  return compareClocks('Your destination', 'your start', hours);
}

/** Names both zones, so that a wrong lookup near a zone border can be noticed. */
export function describeSuggestedOffset(route: TripRoute, instant: number): string {
  const describeEndpoint = ({ label, zone }: TripRoute['start']): string =>
    `${label.replace(/,.*/, '')} (${getZoneName(zone, instant)})`;
  const hours = suggestOffsetHours(route, instant);
  const comparison = compareClocks(
    describeEndpoint(route.end),
    describeEndpoint(route.start),
    hours,
  );
  return isOnStep(hours)
    ? comparison
    : `${comparison} The − and + steps cannot reach that, so the suggestion is exact.`;
}

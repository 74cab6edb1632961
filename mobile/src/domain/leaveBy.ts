import {
  type ClockReading,
  shiftClockReading,
  shiftInstant,
  toClockReading,
  toInstant,
  toUtcDate,
} from './clock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './duration';
import { parseNumber } from './exact';
import { createRangeError, createRequiredError, type FieldError } from './fieldRules';
import { MAX_STOP_COUNT } from './stops';
import { getArrivalInstant } from './trip';
import type { TripDraft } from './tripDraft';
import type { CalculatedTrip } from './tripRecords';
import { type DeviceClock, resolveTrip } from './tripResolution';
import { describeClockChangeBetween } from './tripText';
import { suggestOffsetHours } from './zoneOffset';

const MAX_TOTAL_STOP_MINUTES = MAX_STOP_COUNT * MINUTES_PER_DAY;
const DEFAULT_ARRIVAL_TIME = '18:00';

/** The time to arrive by, resolved from the destination's clock. */
export interface Deadline {
  instant: number;
  offsetHours: number;
  startZone: string;
  /** A clock change skips the requested reading, so `instant` is before that change. */
  isSkipped: boolean;
}

export interface LatestDeparture {
  instant: number;
  /** In the start zone. */
  reading: ClockReading;
  /** One sentence for each clock change that affects the result. */
  clockNotes: string[];
}

export function validateTotalStopMinutes(text: string): FieldError | undefined {
  const minutes = parseNumber(text);
  if (minutes === null) return createRequiredError('Enter your time at stops, or 0.');
  return minutes > MAX_TOTAL_STOP_MINUTES
    ? createRangeError(`Stops can add up to ${MAX_TOTAL_STOP_MINUTES} min.`)
    : undefined;
}

/** The whole hour after an upcoming trip's arrival, or else tomorrow evening. */
export function suggestArriveBy(trip: CalculatedTrip | null, clock: DeviceClock): ClockReading {
  if (trip && Date.parse(trip.input.departure) >= clock.now) {
    return shiftClockReading(trip.result.arriveDest, MINUTES_PER_HOUR).replace(/\d\d$/, '00');
  }
  const tomorrow = shiftClockReading(toClockReading(clock.now, clock.timeZone), MINUTES_PER_DAY);
  return tomorrow.replace(/\d\d:\d\d$/, DEFAULT_ARRIVAL_TIME);
}

/** Unlike `toInstant`, moves a skipped reading back, so that the arrival is never late. */
function resolveReading(
  reading: ClockReading,
  zone: string,
): Pick<Deadline, 'instant' | 'isSkipped'> {
  const instant = toInstant(reading, zone);
  const skippedMs =
    toUtcDate(toClockReading(instant, zone)).getTime() - toUtcDate(reading).getTime();
  return { instant: instant - skippedMs, isSkipped: skippedMs > 0 };
}

/** The user's offset takes precedence over the route's destination zone. */
export function resolveDeadline(
  arriveBy: ClockReading,
  { route, tzOffsetHours }: Pick<TripDraft, 'route' | 'tzOffsetHours'>,
  startZone: string,
): Deadline {
  if (route && tzOffsetHours === null) {
    const arrival = resolveReading(arriveBy, route.end.zone);
    return { ...arrival, startZone, offsetHours: suggestOffsetHours(route, arrival.instant) };
  }
  const offsetHours = tzOffsetHours ?? 0;
  const startReading = shiftClockReading(arriveBy, -offsetHours * MINUTES_PER_HOUR);
  return { ...resolveReading(startReading, startZone), startZone, offsetHours };
}

export function calculateLatestDeparture(deadline: Deadline, totalMin: number): LatestDeparture {
  const { startZone } = deadline;
  const instant = shiftInstant(deadline.instant, -totalMin);
  const reading = toClockReading(instant, startZone);
  const isSecondOccurrence = toInstant(reading, startZone) !== instant;
  const clockNotes = [
    deadline.isSkipped && 'The clocks skip your arrival time, so this gets you there before it.',
    isSecondOccurrence && 'That time comes twice. This is the second, after the clocks go back.',
    describeClockChangeBetween(startZone, instant, deadline.instant),
  ].filter((note) => typeof note === 'string');
  return { instant, reading, clockNotes };
}

/** `draft` leaving at `reading`, or `null` if that trip would not arrive exactly at `deadline`. */
export function rescheduleTrip(
  draft: TripDraft,
  reading: ClockReading,
  deadline: Deadline,
  clock: DeviceClock,
): TripDraft | null {
  const rescheduled: TripDraft = {
    ...draft,
    departure: { mode: 'picked', reading, zone: deadline.startZone },
  };
  const trip = resolveTrip(rescheduled, clock);
  return trip && getArrivalInstant(trip) === deadline.instant ? rescheduled : null;
}

import { type ClockReading, findInstants, getMinutesBetween, shiftClockReading } from './clock';
import { describeDuration, MINUTES_PER_HOUR } from './duration';
import { roundHalfUp } from './exact';
import { getExactDistance } from './trip';
import type { CalculatedTrip, ChartRow, TripInput } from './tripRecords';

export type ClockZone = 'start' | 'destination';

export interface ActualArrival {
  reading: ClockReading;
  /** The zone of the clock that `reading` was read from. */
  zone: ClockZone;
}

export interface ActualSpeed {
  /** With the planned stops taken out of the time. Both speeds are rounded to one decimal. */
  movingSpeed: number;
  overallSpeed: number;
  totalMin: number;
  /** Positive for an arrival later than planned. */
  deltaMin: number;
  closestRow: ChartRow;
  isOutsideChart: boolean;
  /** The clocks went back and showed the reading twice. The instant nearer the plan was used. */
  isReadingRepeated: boolean;
}

/** Has one field or the other. */
export interface ActualSpeedResult {
  actualSpeed?: ActualSpeed;
  error?: string;
}

/** `items` must not be empty. The first of two equally close items wins. */
function findClosest<T>(items: T[], getDifference: (item: T) => number): T {
  return items.reduce((closest, item) =>
    Math.abs(getDifference(item)) < Math.abs(getDifference(closest)) ? item : closest,
  );
}

function toStartReading({ reading, zone }: ActualArrival, input: TripInput): ClockReading {
  if (zone === 'start') return reading;
  return shiftClockReading(reading, -Math.round(input.tzOffsetHours * MINUTES_PER_HOUR));
}

export function calculateActualSpeed(
  { input, result }: CalculatedTrip,
  arrival: ActualArrival,
): ActualSpeedResult {
  const possibleTotals = findInstants(toStartReading(arrival, input), input.startZone).map(
    (instant) => getMinutesBetween(Date.parse(input.departure), instant),
  );
  const totalMin = findClosest(possibleTotals, (minutes) => minutes - result.totalMin);
  if (totalMin <= 0) return { error: 'Pick a time after your departure.' };
  if (totalMin <= result.stopMin) {
    return {
      error: `Your stops alone take ${describeDuration(result.stopMin)}. Pick a later time.`,
    };
  }

  const calculateSpeed = (minutes: number): number =>
    roundHalfUp(getExactDistance(input).mul(MINUTES_PER_HOUR).div(minutes), 1);
  const rowTotals = result.chartRows.map((row) => row.totalMin);
  const actualSpeed = {
    movingSpeed: calculateSpeed(totalMin - result.stopMin),
    overallSpeed: calculateSpeed(totalMin),
    totalMin,
    deltaMin: totalMin - result.totalMin,
    closestRow: findClosest(result.chartRows, (row) => row.totalMin - totalMin),
    isOutsideChart: totalMin < Math.min(...rowTotals) || totalMin > Math.max(...rowTotals),
    isReadingRepeated: possibleTotals.length > 1,
  };
  return { actualSpeed };
}

import Fraction from 'fraction.js';

import { type ClockReading, shiftClockReading, shiftInstant, toClockReading } from './clock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './duration';
import { roundHalfUp, toExact } from './exact';
import { calculateLitres, ECONOMY_VOLUME_UNITS, resolvePriceUnit } from './fuel';
import { convertMeasure, type Measure } from './measure';
import type { CalculatedTrip, ChartRow, TripInput, TripResult } from './tripRecords';
import { convertUnit, type Unit } from './units';

export const MAX_DRIVE_MINUTES = 365 * MINUTES_PER_DAY;

const CHART_STEPS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

type Arrival = Pick<TripResult, 'totalMin' | 'arriveStart' | 'arriveDest'>;

function getExactValue<U extends Unit>(shown: number, unit: U, typed?: Measure<U>): Fraction {
  return (typed && convertMeasure(typed, unit)) ?? toExact(shown);
}

/** In `input.distanceUnit`, without the rounding that a conversion is shown with. */
export function getExactDistance(input: TripInput): Fraction {
  return getExactValue(input.distance, input.distanceUnit, input.draft?.distance);
}

/** In `input.distanceUnit` per hour, without the rounding that a conversion is shown with. */
export function getExactSpeed(input: TripInput): Fraction {
  return getExactValue(input.speed, input.distanceUnit, input.draft?.speed);
}

export function calculateDriveMinutes(distance: Fraction, speed: Fraction): number {
  return roundHalfUp(distance.div(speed).mul(MINUTES_PER_HOUR));
}

/** `null` for a speed that the chart leaves out: 0 or less, or slower than a year's drive. */
export function calculateChartDriveMinutes(distance: Fraction, speed: Fraction): number | null {
  if (speed.lte(0)) return null;
  const driveMin = calculateDriveMinutes(distance, speed);
  return driveMin > MAX_DRIVE_MINUTES ? null : driveMin;
}

/** The minutes of each stop in use, in order. */
export function getStopDurations(input: TripInput): number[] {
  return Array.from({ length: input.stopCount }, (_, index) =>
    input.stopMode === 'average' ? input.avgStopMin : (input.stopMins[index] ?? 0),
  );
}

/** The exact sum, rounded once to whole minutes. */
export function sumStopMinutes(durations: number[]): number {
  return roundHalfUp(
    durations.reduce((sum, minutes) => sum.add(toExact(minutes)), new Fraction(0)),
  );
}

/** Both clock readings `totalMin` minutes after the departure. */
export function calculateArrival(input: TripInput, totalMin: number): Arrival {
  const instant = shiftInstant(Date.parse(input.departure), totalMin);
  const arriveStart = toClockReading(instant, input.startZone);
  const offsetMinutes = Math.round(input.tzOffsetHours * MINUTES_PER_HOUR);
  return { totalMin, arriveStart, arriveDest: shiftClockReading(arriveStart, offsetMinutes) };
}

export function getDepartureReading(input: TripInput): ClockReading {
  return toClockReading(Date.parse(input.departure), input.startZone);
}

export function getArrivalInstant({ input, result }: CalculatedTrip): number {
  return shiftInstant(Date.parse(input.departure), result.totalMin);
}

function calculateFuel(input: TripInput): Pick<TripResult, 'fuelUnits' | 'fuelCost'> {
  if (input.fuelEconomy === null) return { fuelUnits: null, fuelCost: null };
  const { economyUnit, draft } = input;
  const litres = calculateLitres(
    convertUnit(getExactDistance(input), input.distanceUnit, 'km'),
    getExactValue(input.fuelEconomy, economyUnit, draft?.fuelEconomy),
    economyUnit,
  );
  const fuelUnits = convertUnit(litres, 'litre', ECONOMY_VOLUME_UNITS[economyUnit]).valueOf();
  if (input.fuelPrice === null) return { fuelUnits, fuelCost: null };

  const priceUnit = resolvePriceUnit(input);
  const price = getExactValue(input.fuelPrice, priceUnit, draft?.fuelPrice);
  const cost = litres.mul(convertUnit(price, priceUnit, 'perLitre'));
  return { fuelUnits, fuelCost: roundHalfUp(cost, 2) };
}

function calculateChartRows(input: TripInput, baseDriveMin: number, stopMin: number): ChartRow[] {
  const distance = getExactDistance(input);
  return CHART_STEPS.flatMap((step) => {
    // Rows step from the speed as shown, so that each row's time is exact for its label.
    const speed = toExact(input.speed).add(step * input.chartIncrement);
    const driveMin = step === 0 ? baseDriveMin : calculateChartDriveMinutes(distance, speed);
    if (driveMin === null) return [];
    return {
      speed: speed.valueOf(),
      ...calculateArrival(input, driveMin + stopMin),
      deltaMin: driveMin - baseDriveMin,
    };
  });
}

/** `input` must be within the limits that `validateTrip` checks. */
export function calculateTrip(input: TripInput): TripResult {
  const driveMin = calculateDriveMinutes(getExactDistance(input), getExactSpeed(input));
  const stopMin = sumStopMinutes(getStopDurations(input));
  return {
    driveMin,
    stopMin,
    ...calculateArrival(input, driveMin + stopMin),
    ...calculateFuel(input),
    chartRows: calculateChartRows(input, driveMin, stopMin),
  };
}

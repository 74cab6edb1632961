import { formatDate, formatTime } from './clockFormat';
import { describeDuration, formatDuration } from './duration';
import { toExact } from './exact';
import { ECONOMY_VOLUME_UNITS, PRICE_VOLUME_UNITS, resolvePriceUnit } from './fuel';
import type { DeviceLocale } from './locale';
import {
  formatCount,
  formatDistance,
  formatMoney,
  formatNumber,
  formatSpeed,
  formatVolume,
} from './quantityFormat';
import { getUtcOffset } from './timeZones';
import { getArrivalInstant, getDepartureReading } from './trip';
import type { CalculatedTrip } from './tripRecords';
import { convertUnit, ECONOMY_LABELS } from './units';

const PRICE_DECIMAL_COUNT = 4;

/** "3 stops" or "No stops". */
export function describeStopCount(stopCount: number): string {
  return stopCount === 0 ? 'No stops' : formatCount(stopCount, 'stop');
}

/** The steps from distance to cost, one per line. Empty without a fuel economy. */
export function describeFuelWorking(
  { input, result }: CalculatedTrip,
  locale: Pick<DeviceLocale, 'currencySymbol'>,
): string[] {
  if (input.fuelEconomy === null || result.fuelUnits === null) return [];
  const usedUnit = ECONOMY_VOLUME_UNITS[input.economyUnit];
  const used = formatVolume(result.fuelUnits, usedUnit);
  const economy = `${formatNumber(input.fuelEconomy, 2)} ${ECONOMY_LABELS[input.economyUnit]}`;
  const usageLine = `${formatDistance(input.distance, input.distanceUnit)} at ${economy} is ${used}`;
  if (input.fuelPrice === null || result.fuelCost === null) return [usageLine];

  const soldUnit = PRICE_VOLUME_UNITS[resolvePriceUnit(input)];
  const sold = formatVolume(
    convertUnit(toExact(result.fuelUnits), usedUnit, soldUnit).valueOf(),
    soldUnit,
  );
  const price = formatMoney(input.fuelPrice, locale, PRICE_DECIMAL_COUNT);
  return [
    usageLine,
    `${sold} at ${price} a ${soldUnit} is ${formatMoney(result.fuelCost, locale)}`,
  ];
}

/** `null` when the clocks of `zone` do not change between the two instants. */
export function describeClockChangeBetween(
  zone: string | undefined,
  departure: number,
  arrival: number,
): string | null {
  const change = getUtcOffset(zone, arrival) - getUtcOffset(zone, departure);
  if (change === 0) return null;
  const direction = change > 0 ? 'forward' : 'back';
  return `The clocks go ${direction} ${describeDuration(change)} on the way. That is included.`;
}

/** Explains an arrival that differs from departure plus total time. `null` when it does not. */
export function describeClockChange(trip: CalculatedTrip): string | null {
  const { startZone, departure } = trip.input;
  return describeClockChangeBetween(startZone, Date.parse(departure), getArrivalInstant(trip));
}

/** The arrival as a message to the people who are waiting. */
export function composeArrivalMessage(
  { input, result }: CalculatedTrip,
  locale: DeviceLocale,
): string {
  const describeReading = (reading: string): string =>
    `${formatTime(reading, locale)} on ${formatDate(reading, locale)}`;
  const destination = input.draft?.route?.end.label;
  const arrival = `${destination ? `${destination} by` : 'There by'} ${describeReading(result.arriveDest)}`;
  const zones =
    input.tzOffsetHours === 0
      ? ''
      : `, destination time (${describeReading(result.arriveStart)} at the start)`;
  const departure = getDepartureReading(input);
  const details = [
    `${formatDistance(input.distance, input.distanceUnit)} at ${formatSpeed(input.speed, input.distanceUnit)}`,
    describeStopCount(input.stopCount).toLowerCase(),
    `${formatDuration(result.totalMin)} in all`,
  ];
  return `${arrival}${zones}.\nLeaving ${describeReading(departure)}: ${details.join(', ')}.`;
}

export function describeArrivalChange(minutes: number): string {
  if (minutes === 0) return 'Your arrival has not moved.';
  return `You now arrive ${describeDuration(minutes)} ${minutes > 0 ? 'later' : 'earlier'}.`;
}

import { toClockReading } from './clock';
import { getDepartureInstant, getPlanningZone } from './departure';
import { parseNumber, toExact } from './exact';
import { resolvePriceUnit } from './fuel';
import { createStopPlan } from './stops';
import { calculateTrip, getArrivalInstant } from './trip';
import { getShownText, type TripDraft } from './tripDraft';
import type { CalculatedTrip, TripInput } from './tripRecords';
import { validateTrip } from './tripValidation';
import { suggestOffsetHours } from './zoneOffset';

export interface DeviceClock {
  /** An instant. */
  now: number;
  timeZone: string;
}

/** Accepts any draft. A blank required field becomes 0, and stays blank in the result's `draft`. */
export function toTripInput(draft: TripDraft, { now, timeZone }: DeviceClock): TripInput {
  const startZone = draft.route?.start.zone ?? getPlanningZone(draft.departure, timeZone);
  const departure = getDepartureInstant(draft.departure, startZone, now);
  const suggestedOffset = draft.route ? suggestOffsetHours(draft.route, departure) : 0;
  return {
    distance: parseNumber(getShownText(draft, 'distance')) ?? 0,
    distanceUnit: draft.distanceUnit,
    speed: parseNumber(getShownText(draft, 'speed')) ?? 0,
    departure: new Date(departure).toISOString(),
    tzOffsetHours: draft.tzOffsetHours ?? suggestedOffset,
    stopMode: draft.stopMode,
    stopCount: Number(draft.stopCount),
    avgStopMin: parseNumber(draft.avgStopMin) ?? 0,
    stopMins: draft.stopMins.map((text) => parseNumber(text) ?? 0),
    fuelEconomy: parseNumber(getShownText(draft, 'fuelEconomy')),
    economyUnit: draft.economyUnit,
    fuelPrice: parseNumber(getShownText(draft, 'fuelPrice')),
    chartIncrement: parseNumber(draft.chartIncrement) ?? 0,
    updatedAt: new Date(now).toISOString(),
    startZone,
    priceUnit: resolvePriceUnit(draft),
    draft,
  };
}

/** The draft's input and result, or `null` while it is invalid. */
export function resolveTrip(draft: TripDraft, clock: DeviceClock): CalculatedTrip | null {
  if (validateTrip(draft).length > 0) return null;
  const input = toTripInput(draft, clock);
  const trip = { input, result: calculateTrip(input) };
  if (draft.tzOffsetHours !== null || !draft.route) return trip;

  // The zones are compared at the arrival, because the clocks may change during the drive.
  const suggestedInput = {
    ...input,
    tzOffsetHours: suggestOffsetHours(draft.route, getArrivalInstant(trip)),
  };
  return { input: suggestedInput, result: calculateTrip(suggestedInput) };
}

function toNumberText(value: number | null | undefined): string {
  return typeof value === 'number' ? toExact(value).toString() : '';
}

/** The inverse of `toTripInput`. */
export function toTripDraft(input: TripInput, deviceZone: string): TripDraft {
  if (input.draft) return input.draft;
  const zone = input.startZone ?? deviceZone;
  const { stopMins, stopPositions } = createStopPlan();
  return {
    distanceUnit: input.distanceUnit,
    distance: { text: toNumberText(input.distance), unit: input.distanceUnit },
    speed: { text: toNumberText(input.speed), unit: input.distanceUnit },
    route: null,
    departure: { mode: 'picked', reading: toClockReading(Date.parse(input.departure), zone), zone },
    tzOffsetHours: input.tzOffsetHours,
    stopMode: input.stopMode,
    stopCount: toNumberText(input.stopCount),
    avgStopMin: toNumberText(input.avgStopMin),
    stopMins: stopMins.map((_, index) => toNumberText(input.stopMins[index])),
    stopPositions,
    economyUnit: input.economyUnit,
    fuelEconomy: { text: toNumberText(input.fuelEconomy), unit: input.economyUnit },
    priceUnit: input.priceUnit ?? null,
    fuelPrice: { text: toNumberText(input.fuelPrice), unit: resolvePriceUnit(input) },
    chartIncrement: toNumberText(input.chartIncrement),
  };
}

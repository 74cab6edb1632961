import {
  createRangeError,
  type FieldError,
  validateChartIncrement,
  validateDistance,
  validateFuelEconomy,
  validateSpeed,
  validateStopCount,
  validateStopMinutes,
} from './fieldRules';
import { convertMeasure } from './measure';
import { calculateDriveMinutes, MAX_DRIVE_MINUTES } from './trip';
import { getShownText, type MeasureField, type TripDraft } from './tripDraft';

export type TripField =
  MeasureField | 'stopCount' | 'avgStopMin' | `stopMin${number}` | 'chartIncrement';

export interface TripFieldError extends FieldError {
  field: TripField;
}

type FieldCheck = [TripField, FieldError | undefined];

export function validateDriveLength(
  draft: Pick<TripDraft, 'distance' | 'speed'>,
): FieldError | undefined {
  const distance = convertMeasure(draft.distance, 'km');
  const speed = convertMeasure(draft.speed, 'km');
  if (!distance || !speed || speed.equals(0)) return undefined;
  return calculateDriveMinutes(distance, speed) > MAX_DRIVE_MINUTES
    ? createRangeError('At this speed the drive takes more than a year.')
    : undefined;
}

function checkStopsInUse(draft: TripDraft): FieldCheck[] {
  const stopCount = Number(draft.stopCount);
  if (stopCount === 0) return [];
  if (draft.stopMode === 'average') return [['avgStopMin', validateStopMinutes(draft.avgStopMin)]];
  return draft.stopMins
    .slice(0, stopCount)
    .map((text, index) => [`stopMin${index}`, validateStopMinutes(text)]);
}

/** The draft's errors in the order of the Calculator's fields. Limits apply to the values shown. */
export function validateTrip(draft: TripDraft): TripFieldError[] {
  const unit = draft.distanceUnit;
  const distanceError = validateDistance(getShownText(draft, 'distance'), unit);
  const speedError = validateSpeed(getShownText(draft, 'speed'), unit);
  const checks: FieldCheck[] = [
    ['distance', distanceError],
    ['speed', distanceError || speedError ? speedError : validateDriveLength(draft)],
    ['stopCount', validateStopCount(draft.stopCount)],
    ...checkStopsInUse(draft),
    ['fuelEconomy', validateFuelEconomy(draft.fuelEconomy.text)],
    ['chartIncrement', validateChartIncrement(draft.chartIncrement, unit)],
  ];
  return checks.flatMap(([field, error]) => (error ? { field, ...error } : []));
}

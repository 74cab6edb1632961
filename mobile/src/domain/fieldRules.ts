import { MINUTES_PER_DAY } from './duration';
import { parseNumber } from './exact';
import { MAX_CHART_INCREMENT, MIN_CHART_INCREMENT } from './settings';
import { type DistanceUnit, SPEED_LABELS } from './units';

export const MAX_DISTANCE = 20_000;
export const MAX_SPEED = 200;

/** A `required` error waits for the form to be submitted; a `range` error shows at once. */
export interface FieldError {
  type: 'required' | 'range';
  message: string;
}

export const createRequiredError = (message: string): FieldError => ({ type: 'required', message });
export const createRangeError = (message: string): FieldError => ({ type: 'range', message });

export function validateDistance(text: string, unit: DistanceUnit): FieldError | undefined {
  const distance = parseNumber(text);
  if (distance === null) return createRequiredError('Enter the distance.');
  if (distance === 0) return createRangeError(`Distance must be more than 0 ${unit}.`);
  if (distance > MAX_DISTANCE)
    return createRangeError(`Distance can be up to ${MAX_DISTANCE} ${unit}.`);
  return undefined;
}

export function validateSpeed(text: string, unit: DistanceUnit): FieldError | undefined {
  const speed = parseNumber(text);
  const label = SPEED_LABELS[unit];
  if (speed === null) return createRequiredError('Enter your average speed.');
  if (speed === 0) return createRangeError(`Speed must be more than 0 ${label}.`);
  if (speed > MAX_SPEED) return createRangeError(`Speed can be up to ${MAX_SPEED} ${label}.`);
  return undefined;
}

export function validateStopCount(text: string): FieldError | undefined {
  return text === '' ? createRequiredError('Enter the number of stops, or 0.') : undefined;
}

export function validateStopMinutes(text: string): FieldError | undefined {
  const minutes = parseNumber(text);
  if (minutes === null) return createRequiredError('Enter the minutes.');
  if (minutes > MINUTES_PER_DAY)
    return createRangeError(`A stop can be up to ${MINUTES_PER_DAY} min (24 h).`);
  return undefined;
}

export function validateFuelEconomy(text: string): FieldError | undefined {
  return parseNumber(text) === 0
    ? createRangeError('Fuel economy must be more than 0.')
    : undefined;
}

export function validateChartIncrement(text: string, unit: DistanceUnit): FieldError | undefined {
  const increment = parseNumber(text);
  const message = `Enter a step from ${MIN_CHART_INCREMENT} to ${MAX_CHART_INCREMENT} ${SPEED_LABELS[unit]}.`;
  if (increment === null) return createRequiredError(message);
  if (increment < MIN_CHART_INCREMENT || increment > MAX_CHART_INCREMENT)
    return createRangeError(message);
  return undefined;
}

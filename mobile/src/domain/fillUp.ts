import { parseNumber } from './exact';
import { createRangeError, createRequiredError, type FieldError } from './fieldRules';
import { convertMeasure, formatRounded, type Measure } from './measure';
import {
  convertUnit,
  type EconomyUnit,
  type LengthUnit,
  VOLUME_LABELS,
  type VolumeUnit,
} from './units';

const MAX_VOLUME = 10_000;
const ECONOMY_DECIMAL_COUNT = 2;

export interface FillUp {
  /** Driven since the previous full tank. */
  distance: Measure<LengthUnit>;
  volume: Measure<VolumeUnit>;
}

export function validateVolume(text: string, unit: VolumeUnit): FieldError | undefined {
  const volume = parseNumber(text);
  const label = VOLUME_LABELS[unit];
  if (volume === null) return createRequiredError('Enter the fuel you added.');
  if (volume === 0) return createRangeError(`Fuel added must be more than 0 ${label}.`);
  if (volume > MAX_VOLUME)
    return createRangeError(`Fuel added can be up to ${MAX_VOLUME} ${label}.`);
  return undefined;
}

/** The economy as field text in `unit`, or `null` while either measure is blank or 0. */
export function calculateFillUpEconomy(fillUp: FillUp, unit: EconomyUnit): string | null {
  const distanceKm = convertMeasure(fillUp.distance, 'km');
  const litres = convertMeasure(fillUp.volume, 'litre');
  if (!distanceKm?.gt(0) || !litres?.gt(0)) return null;
  return formatRounded(convertUnit(distanceKm.div(litres), 'kpl', unit), ECONOMY_DECIMAL_COUNT);
}

import * as v from 'valibot';

import type { MeasurementSystem } from './locale';
import { DISTANCE_UNITS, type EconomyUnit } from './units';

export const MIN_CHART_INCREMENT = 1;
export const MAX_CHART_INCREMENT = 50;
const FIRST_RUN_INCREMENT = 5;

export const FIRST_RUN_ECONOMY_UNITS: Record<MeasurementSystem, EconomyUnit> = {
  us: 'mpg',
  uk: 'ukMpg',
  metric: 'l100km',
};

export const settingsSchema = v.object({
  defaultUnit: v.picklist(DISTANCE_UNITS),
  defaultIncrement: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_CHART_INCREMENT),
    v.maxValue(MAX_CHART_INCREMENT),
  ),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export function createFirstRunSettings(system: MeasurementSystem): Settings {
  return { defaultUnit: system === 'metric' ? 'km' : 'mi', defaultIncrement: FIRST_RUN_INCREMENT };
}

/** The next increment, or `null` at a limit. */
export function stepChartIncrement(text: string, direction: 1 | -1): number | null {
  const increment = Number(text) + direction;
  const isPastLimit =
    direction > 0 ? increment > MAX_CHART_INCREMENT : increment < MIN_CHART_INCREMENT;
  return isPastLimit ? null : increment;
}

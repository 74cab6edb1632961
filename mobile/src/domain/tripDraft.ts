import * as v from 'valibot';

import { departureSchema } from './departure';
import { resolvePriceUnit } from './fuel';
import { formatMeasure } from './measure';
import { numberTextSchema } from './numberText';
import type { Settings } from './settings';
import { createStopPlan, stopPlanSchema } from './stops';
import { tripRouteSchema } from './tripRoute';
import { DISTANCE_UNITS, ECONOMY_UNITS, type EconomyUnit, PRICE_UNITS } from './units';

/** The Calculator's fields exactly as entered. It may be incomplete or invalid. */
export const tripDraftSchema = v.object({
  distanceUnit: v.picklist(DISTANCE_UNITS),
  distance: v.object({ text: numberTextSchema, unit: v.picklist([...DISTANCE_UNITS, 'm']) }),
  speed: v.object({ text: numberTextSchema, unit: v.picklist(DISTANCE_UNITS) }),
  route: v.nullable(tripRouteSchema),
  departure: departureSchema,
  /** `null` until the user sets it; the route's suggestion applies meanwhile. */
  tzOffsetHours: v.nullable(v.number()),
  ...stopPlanSchema.entries,
  economyUnit: v.picklist(ECONOMY_UNITS),
  fuelEconomy: v.object({ text: numberTextSchema, unit: v.picklist(ECONOMY_UNITS) }),
  /** `null` until the user picks one. */
  priceUnit: v.nullable(v.picklist(PRICE_UNITS)),
  fuelPrice: v.object({ text: numberTextSchema, unit: v.picklist(PRICE_UNITS) }),
  chartIncrement: numberTextSchema,
});
export type TripDraft = v.InferOutput<typeof tripDraftSchema>;

export type MeasureField = 'distance' | 'speed' | 'fuelEconomy' | 'fuelPrice';

const CONVERTED_DECIMAL_COUNTS: Record<MeasureField, number> = {
  distance: 1,
  speed: 1,
  fuelEconomy: 2,
  fuelPrice: 3,
};

export function createTripDraft(settings: Settings, economyUnit: EconomyUnit): TripDraft {
  return {
    distanceUnit: settings.defaultUnit,
    distance: { text: '', unit: settings.defaultUnit },
    speed: { text: '', unit: settings.defaultUnit },
    route: null,
    departure: { mode: 'now' },
    tzOffsetHours: null,
    ...createStopPlan(),
    economyUnit,
    fuelEconomy: { text: '', unit: economyUnit },
    priceUnit: null,
    fuelPrice: { text: '', unit: resolvePriceUnit({ economyUnit }) },
    chartIncrement: String(settings.defaultIncrement),
  };
}

export function getShownUnit(
  draft: TripDraft,
  field: MeasureField,
): TripDraft[MeasureField]['unit'] {
  switch (field) {
    case 'distance':
    case 'speed':
      return draft.distanceUnit;
    case 'fuelEconomy':
      return draft.economyUnit;
    case 'fuelPrice':
      return resolvePriceUnit(draft);
  }
}

export function getShownText(draft: TripDraft, field: MeasureField): string {
  return formatMeasure(draft[field], getShownUnit(draft, field), CONVERTED_DECIMAL_COUNTS[field]);
}

/** Sets `field` to `text` in the unit that the field is shown in. */
export function setMeasureText(draft: TripDraft, field: MeasureField, text: string): TripDraft {
  return { ...draft, [field]: { text, unit: getShownUnit(draft, field) } };
}

/** Whether `field` shows a conversion of a number that the user typed in another unit. */
export function isConverted(draft: TripDraft, field: MeasureField): boolean {
  return draft[field].unit !== 'm' && getShownText(draft, field) !== draft[field].text;
}

/** Rereads the typed numbers of `fields` in the units now shown. */
export function relabelMeasures(draft: TripDraft, fields: readonly MeasureField[]): TripDraft {
  return fields
    .filter((field) => isConverted(draft, field))
    .reduce((relabelled, field) => setMeasureText(relabelled, field, draft[field].text), draft);
}

import type Fraction from 'fraction.js';

import { convertUnit, type EconomyUnit, type PriceUnit, type VolumeUnit } from './units';

/** The unit that fuel used is reported in. */
export const ECONOMY_VOLUME_UNITS: Record<EconomyUnit, VolumeUnit> = {
  mpg: 'gallon',
  ukMpg: 'ukGallon',
  kpl: 'litre',
  l100km: 'litre',
};

export const PRICE_VOLUME_UNITS = { perGallon: 'gallon', perLitre: 'litre' } as const;

/** The price unit follows the economy unit until the user picks one. */
export function resolvePriceUnit(units: {
  economyUnit: EconomyUnit;
  priceUnit?: PriceUnit | null;
}): PriceUnit {
  return units.priceUnit ?? (units.economyUnit === 'mpg' ? 'perGallon' : 'perLitre');
}

export function calculateLitres(
  distanceKm: Fraction,
  economy: Fraction,
  unit: EconomyUnit,
): Fraction {
  return distanceKm.div(convertUnit(economy, unit, 'kpl'));
}

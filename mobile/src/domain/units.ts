import Fraction from 'fraction.js';

/** A speed is one of these units per hour. */
export const DISTANCE_UNITS = ['mi', 'km'] as const;
export const ECONOMY_UNITS = ['mpg', 'ukMpg', 'kpl', 'l100km'] as const;
export const PRICE_UNITS = ['perGallon', 'perLitre'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
/** Routes arrive in metres. */
export type LengthUnit = DistanceUnit | 'm';
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];
export type PriceUnit = (typeof PRICE_UNITS)[number];
export type VolumeUnit = 'gallon' | 'ukGallon' | 'litre';
export type Unit = LengthUnit | EconomyUnit | PriceUnit | VolumeUnit;

const ONE = new Fraction(1);
const KM_PER_MILE = new Fraction('1.609344');
const LITRES_PER_US_GALLON = new Fraction('3.785411784');
const LITRES_PER_UK_GALLON = new Fraction('4.54609');

/** Factors to each quantity's base unit: km, km per litre, price per litre, litres. */
const BASE_FACTORS: Record<Unit, Fraction> = {
  m: new Fraction(1, 1000),
  km: ONE,
  mi: KM_PER_MILE,
  kpl: ONE,
  mpg: KM_PER_MILE.div(LITRES_PER_US_GALLON),
  ukMpg: KM_PER_MILE.div(LITRES_PER_UK_GALLON),
  l100km: new Fraction(100),
  perLitre: ONE,
  perGallon: LITRES_PER_US_GALLON.inverse(),
  litre: ONE,
  gallon: LITRES_PER_US_GALLON,
  ukGallon: LITRES_PER_UK_GALLON,
};

export const DISTANCE_NAMES: Record<DistanceUnit, string> = { mi: 'miles', km: 'kilometres' };

export const SPEED_LABELS: Record<DistanceUnit, string> = { mi: 'mph', km: 'km/h' };

export const ECONOMY_LABELS: Record<EconomyUnit, string> = {
  mpg: 'MPG',
  ukMpg: 'UK MPG',
  kpl: 'KPL',
  l100km: 'L/100 km',
};

export const VOLUME_LABELS: Record<VolumeUnit, string> = {
  gallon: 'gal',
  ukGallon: 'UK gal',
  litre: 'L',
};

/** L/100 km is the reciprocal of the other economy units. Zero has no reciprocal and stays zero. */
function invertIfReciprocal(value: Fraction, unit: Unit): Fraction {
  return unit === 'l100km' && !value.equals(0) ? value.inverse() : value;
}

/** Converts exactly between two units of the same quantity. */
export function convertUnit<U extends Unit>(value: Fraction, from: U, to: U): Fraction {
  const baseValue = invertIfReciprocal(value, from).mul(BASE_FACTORS[from]);
  return invertIfReciprocal(baseValue.div(BASE_FACTORS[to]), to);
}

export function getOtherDistanceUnit(unit: DistanceUnit): DistanceUnit {
  return unit === 'mi' ? 'km' : 'mi';
}

import type { Category } from '@thereby/contract';

import { toExact } from './exact';
import { formatCount, formatNumber } from './quantityFormat';
import { convertUnit, type DistanceUnit } from './units';

interface CategoryText {
  label: string;
  /** Counted in a heading: "3 grocery stores". */
  noun: string;
  pluralNoun?: string;
}

/** In the order of the chips: what a driver needs most comes first. */
const CATEGORY_TEXTS: Record<Category, CategoryText> = {
  gas_station: { label: 'Gas station', noun: 'gas station' },
  restaurant: { label: 'Restaurant', noun: 'restaurant' },
  lodging: { label: 'Lodging', noun: 'place to stay', pluralNoun: 'places to stay' },
  meal_takeaway: { label: 'Meal takeaway', noun: 'takeaway' },
  grocery: { label: 'Grocery', noun: 'grocery store' },
  parking: { label: 'Parking', noun: 'place to park', pluralNoun: 'places to park' },
  atm: { label: 'ATM', noun: 'ATM' },
  car_repair: { label: 'Car repair', noun: 'repair shop' },
  hospital: { label: 'Hospital', noun: 'hospital' },
  bank: { label: 'Bank', noun: 'bank' },
  hardware_store: { label: 'Hardware store', noun: 'hardware store' },
  locksmith: { label: 'Locksmith', noun: 'locksmith' },
};

export const ORDERED_CATEGORIES = Object.keys(CATEGORY_TEXTS) as Category[];

export function getCategoryLabel(category: Category): string {
  return CATEGORY_TEXTS[category].label;
}

export function formatPlaceCount(count: number, category: Category): string {
  const { noun, pluralNoun } = CATEGORY_TEXTS[category];
  return formatCount(count, noun, pluralNoun);
}

/** "0.4 mi", "2.0 km", or "< 0.1 mi" for a distance that would round to zero. */
export function formatPlaceDistance(
  meters: number,
  unit: DistanceUnit,
  minDecimalCount = 1,
): string {
  const distance = formatNumber(
    convertUnit(toExact(meters), 'm', unit).valueOf(),
    1,
    minDecimalCount,
  );
  return Number(distance) === 0 ? `< 0.1 ${unit}` : `${distance} ${unit}`;
}

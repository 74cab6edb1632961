export const CATEGORIES = [
  'atm',
  'gas_station',
  'lodging',
  'meal_takeaway',
  'restaurant',
  'grocery',
  'car_repair',
  'bank',
  'hardware_store',
  'locksmith',
  'parking',
  'hospital',
] as const;

export type Category = (typeof CATEGORIES)[number];

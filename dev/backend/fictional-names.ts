import type { Category } from '@thereby/contract';

export interface CategoryProfile {
  /** Probability that a grid cell has a place of this category. */
  density: number;
  nameSuffixes: string[];
  labels: string[];
  openingHours: string;
}

const SHOP_HOURS = 'Mo-Fr 08:00-18:00; Sa 09:00-16:00';

export const CATEGORY_PROFILES: Record<Category, CategoryProfile> = {
  atm: { density: 0.7, nameSuffixes: ['ATM', 'Cash Point'], labels: ['ATM'], openingHours: '24/7' },
  gas_station: {
    density: 0.7,
    nameSuffixes: ['Fuel', 'Gas & Go', 'Truck Stop and Travel Plaza'],
    labels: ['Gas station', 'Convenience store'],
    openingHours: '24/7',
  },
  lodging: {
    density: 0.6,
    nameSuffixes: ['Inn', 'Motor Lodge', 'Hotel & Suites'],
    labels: ['Hotel'],
    openingHours: '24/7',
  },
  meal_takeaway: {
    density: 0.8,
    nameSuffixes: ['Burgers', 'Taco Stand', 'Noodle Box'],
    labels: ['Fast food', 'Takeaway'],
    openingHours: 'Mo-Su 10:30-23:00',
  },
  restaurant: {
    density: 1,
    nameSuffixes: ['Diner', 'Grill', 'Café', 'Supper Club'],
    labels: ['Restaurant', 'American', 'Breakfast'],
    openingHours: 'Mo-Th 07:00-21:00; Fr-Sa 07:00-23:00; Su 08:00-15:00',
  },
  grocery: {
    density: 0.6,
    nameSuffixes: ['Market', 'Grocers', 'Food Co-op'],
    labels: ['Supermarket'],
    openingHours: 'Mo-Su 07:00-22:00',
  },
  car_repair: {
    density: 0.5,
    nameSuffixes: ['Garage', 'Tire & Brake', 'Auto Care'],
    labels: ['Car repair'],
    openingHours: SHOP_HOURS,
  },
  bank: {
    density: 0.5,
    nameSuffixes: ['Savings Bank', 'Credit Union'],
    labels: ['Bank'],
    openingHours: 'Mo-Fr 09:00-17:00',
  },
  hardware_store: {
    density: 0.4,
    nameSuffixes: ['Hardware', 'Tool & Supply'],
    labels: ['Hardware store'],
    openingHours: SHOP_HOURS,
  },
  locksmith: {
    density: 0.03,
    nameSuffixes: ['Lock & Key', 'Locksmiths'],
    labels: ['Locksmith'],
    openingHours: SHOP_HOURS,
  },
  parking: {
    density: 0.9,
    nameSuffixes: ['Parking', 'Park & Ride'],
    labels: ['Parking'],
    openingHours: '24/7',
  },
  hospital: {
    density: 0.3,
    nameSuffixes: ['General Hospital', 'Medical Center'],
    labels: ['Hospital'],
    openingHours: '24/7',
  },
};

export const NAME_PREFIXES = [
  'Jackalope',
  'Tall Tale',
  'Make-Believe',
  'Mirage',
  'Daydream',
  'Paper Moon',
  'Storybook',
  'Flying Pig',
  'Sasquatch',
  'Figment',
  'Pipe Dream',
  'Unicorn',
  'Fable',
  'Wild Goose',
  'Once Upon a Time',
  'Moon Cheese',
  'Griffin',
  'Atlantis',
  'Hoax Hollow',
  'Whimsy',
];

export const STREET_NAMES = [
  'Imaginary Avenue',
  'Fiction Street',
  'Pretend Parkway',
  'Nowhere Road',
  'Fairy Tale Lane',
  'Folklore Boulevard',
];

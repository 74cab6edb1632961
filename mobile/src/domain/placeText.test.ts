import { formatPlaceCount, formatPlaceDistance } from './placeText';

test.each([
  [5000, 'mi', '3.1 mi'],
  [2000, 'km', '2.0 km'],
  [1150, 'km', '1.2 km'],
  [60, 'km', '0.1 km'],
  [60, 'mi', '< 0.1 mi'],
  [0, 'km', '< 0.1 km'],
])('%d metres in %s reads "%s"', (meters, unit, expected) => {
  expect(formatPlaceDistance(meters, unit)).toBe(expected);
});

test.each([
  [1, 'atm', '1 ATM'],
  [3, 'restaurant', '3 restaurants'],
  [2, 'lodging', '2 places to stay'],
])('%d of %s reads "%s"', (count, category, expected) => {
  expect(formatPlaceCount(count, category)).toBe(expected);
});

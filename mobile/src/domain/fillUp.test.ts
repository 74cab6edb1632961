import { calculateFillUpEconomy, validateVolume } from './fillUp';

function createFillUp(distanceText, distanceUnit, volumeText, volumeUnit) {
  return {
    distance: { text: distanceText, unit: distanceUnit },
    volume: { text: volumeText, unit: volumeUnit },
  };
}

test.each([
  ['300', 'mi', '10', 'gallon', '30', 'mpg'],
  ['300', 'mi', '10', 'gallon', '7.84', 'l100km'],
  ['840', 'km', '71.4', 'litre', '8.5', 'l100km'],
  ['450', 'mi', '45.4609', 'litre', '45', 'ukMpg'],
  ['540', 'km', '30', 'litre', '18', 'kpl'],
])('%s %s on %s %s is %s %s', (distance, distanceUnit, volume, volumeUnit, expected, unit) => {
  expect(
    calculateFillUpEconomy(createFillUp(distance, distanceUnit, volume, volumeUnit), unit),
  ).toBe(expected);
});

test('an economy of exactly 1.005 rounds up', () => {
  expect(calculateFillUpEconomy(createFillUp('201', 'km', '200', 'litre'), 'kpl')).toBe('1.01');
});

test('a very low economy never rounds to 0', () => {
  expect(calculateFillUpEconomy(createFillUp('1', 'km', '1000', 'litre'), 'kpl')).toBe('0.001');
});

test.each(['', '.', '0'])('a volume of "%s" gives no economy', (text) => {
  expect(calculateFillUpEconomy(createFillUp('300', 'mi', text, 'gallon'), 'mpg')).toBeNull();
});

test.each([
  ['', 'Enter the fuel you added.'],
  ['0', 'Fuel added must be more than 0 L.'],
  ['10000', undefined],
  ['10000.1', 'Fuel added can be up to 10000 L.'],
])('a volume of "%s" has the message %s', (text, expectedMessage) => {
  expect(validateVolume(text, 'litre')?.message).toBe(expectedMessage);
});

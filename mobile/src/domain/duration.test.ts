import { describeDuration, formatDuration, formatSignedDuration } from './duration';

test.each([
  [1500, '25:00'],
  [119.6, '2:00'],
  [5, '0:05'],
])('%d minutes are formatted as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [-23, '−0:23'],
  [0, '0:00'],
  [150, '+2:30'],
])('a difference of %d minutes is formatted as %s', (minutes, expected) => {
  expect(formatSignedDuration(minutes)).toBe(expected);
});

test.each([
  [58, '58 min'],
  [720, '12 h'],
  [65, '1 h 5 min'],
])('%d minutes are described as %s', (minutes, expected) => {
  expect(describeDuration(minutes)).toBe(expected);
});

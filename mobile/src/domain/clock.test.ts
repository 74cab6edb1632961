import fc from 'fast-check';
import moment from 'moment-timezone';

import { toClockReading, toInstant } from './clock';
import { getZoneName } from './timeZones';

const anyZone = fc.constantFrom(...moment.tz.names());
const anyInstant = fc.integer({ min: Date.UTC(2026, 0, 2), max: Date.UTC(2040, 11, 30) });

test('the bundled table agrees with the IANA database', () => {
  fc.assert(
    fc.property(anyZone, anyInstant, (zone, instant) => {
      expect(toClockReading(instant, zone)).toBe(
        moment.tz(instant, zone).format('YYYY-MM-DDTHH:mm'),
      );
    }),
    { numRuns: 2000 },
  );
});

test('a clock reading converts to an instant that has that reading', () => {
  fc.assert(
    fc.property(anyZone, anyInstant, (zone, instant) => {
      const reading = toClockReading(instant, zone);
      expect(toClockReading(toInstant(reading, zone), zone)).toBe(reading);
    }),
  );
});

test('a reading in the skipped hour moves forward', () => {
  expect(toInstant('2027-03-14T02:30', 'America/Chicago')).toBe(
    Date.parse('2027-03-14T03:30-05:00'),
  );
});

test('a reading in the repeated hour is its first occurrence', () => {
  expect(toInstant('2027-11-07T01:30', 'America/Chicago')).toBe(
    Date.parse('2027-11-07T01:30-05:00'),
  );
});

test.each([
  ['America/Denver', 'MDT'],
  ['America/Phoenix', 'MST'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/Sao_Paulo', 'UTC−3'],
])('%s is named %s in July', (zone, name) => {
  expect(getZoneName(zone, Date.UTC(2027, 6, 1))).toBe(name);
});

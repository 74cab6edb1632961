import { createCalculatedTrip } from '@test/trips';
import fc from 'fast-check';

import { calculateActualSpeed } from './actualSpeed';
import { describeActualSpeed } from './chartText';

const ONE_HOUR_STOP = { stopCount: '1', avgStopMin: '60' };

function calculateAt(reading, draftOverrides = {}) {
  return calculateActualSpeed(createCalculatedTrip(draftOverrides), { reading, zone: 'start' });
}

function describeAt(reading, draftOverrides = {}) {
  return describeActualSpeed(
    calculateAt(reading, draftOverrides).actualSpeed,
    createCalculatedTrip().input,
  );
}

const pickDeparture = (reading) => ({
  departure: { mode: 'picked', reading, zone: 'America/Chicago' },
});

test('300 mi in 5:20 is 56.3 mph, closest to the 55 mph row', () => {
  expect(calculateAt('2027-06-15T13:20').actualSpeed).toMatchObject({
    movingSpeed: 56.3,
    closestRow: { speed: 55 },
  });
});

test('the moving speed leaves out the stops and the overall speed includes them', () => {
  expect(calculateAt('2027-06-15T14:00', ONE_HOUR_STOP).actualSpeed).toMatchObject({
    movingSpeed: 60,
    overallSpeed: 50,
  });
});

test('the closest row is the closest by arrival, not by speed', () => {
  expect(calculateAt('2027-06-15T15:04').actualSpeed).toMatchObject({
    movingSpeed: 42.5,
    closestRow: { speed: 45 },
  });
});

test('an arrival at or before the departure is refused', () => {
  expect(calculateAt('2027-06-15T08:00')).toEqual({ error: 'Pick a time after your departure.' });
});

test('an arrival that leaves no time for driving is refused', () => {
  expect(calculateAt('2027-06-15T09:00', ONE_HOUR_STOP)).toEqual({
    error: 'Your stops alone take 1 h. Pick a later time.',
  });
});

test('the hour that the clocks skip is not counted as driving', () => {
  expect(
    calculateAt('2027-03-14T04:00', pickDeparture('2027-03-13T22:00')).actualSpeed.movingSpeed,
  ).toBe(60);
});

test.each(['2027-11-06T20:30', '2027-11-06T21:30'])(
  'after leaving at %s, a time that the clocks repeat is the one nearer the plan',
  (departure) => {
    expect(describeAt('2027-11-07T01:30', pickDeparture(departure))).toMatch(
      /just as planned.*that time came twice/,
    );
  },
);

test('an arrival outside the rows asks for the date to be checked', () => {
  expect(describeAt('2027-06-16T13:00')).toBe(
    'The trip took 29 h, 24 h longer than planned. That is off the chart, so check the date and time.',
  );
});

test('each row’s arrival, in either zone, gives back that row’s total time', () => {
  const tripArbitrary = fc
    .record({
      distance: fc.integer({ min: 10, max: 3000 }),
      speed: fc.integer({ min: 25, max: 200 }),
      halfHours: fc.integer({ min: -24, max: 28 }),
    })
    .map(({ distance, speed, halfHours }) =>
      createCalculatedTrip({
        ...ONE_HOUR_STOP,
        distance: { text: String(distance), unit: 'km' },
        speed: { text: String(speed), unit: 'mi' },
        tzOffsetHours: halfHours / 2,
      }),
    );
  fc.assert(
    fc.property(
      tripArbitrary,
      fc.nat(8),
      fc.constantFrom('start', 'destination'),
      (trip, rowIndex, zone) => {
        const { arriveStart, arriveDest, totalMin } = trip.result.chartRows[rowIndex];
        const reading = zone === 'start' ? arriveStart : arriveDest;

        expect(calculateActualSpeed(trip, { reading, zone }).actualSpeed).toMatchObject({
          totalMin,
          closestRow: { totalMin },
          isOutsideChart: false,
        });
      },
    ),
  );
});

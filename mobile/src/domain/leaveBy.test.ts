import { CHICAGO_CLOCK, createCalculatedTrip, createDraft } from '@test/trips';
import fc from 'fast-check';
import moment from 'moment-timezone';

import { shiftClockReading } from './clock';
import {
  calculateLatestDeparture,
  rescheduleTrip,
  resolveDeadline,
  suggestArriveBy,
  validateTotalStopMinutes,
} from './leaveBy';
import { calculateArrival } from './trip';

const CHICAGO = 'America/Chicago';
const ZONES = [
  CHICAGO,
  'America/Phoenix',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];
const CLOCK_CHANGE_DATES = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-10-03', '2027-11-07'];

const readingsNearClockChanges = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGE_DATES), fc.integer({ min: -20, max: 60 }))
  .map(([date, quarterHours]) => shiftClockReading(`${date}T00:00`, quarterHours * 15));

function createRoute(startZone, endZone) {
  return { start: { label: 'Start', zone: startZone }, end: { label: 'End', zone: endZone } };
}

function calculateFromChicago(arriveBy, totalMin, draftOverrides = {}) {
  const deadline = resolveDeadline(arriveBy, createDraft(draftOverrides), CHICAGO);
  return calculateLatestDeparture(deadline, totalMin);
}

describe('the latest departure', () => {
  test('is the arrival less the total time', () => {
    expect(calculateFromChicago('2027-06-15T18:00', 330)).toMatchObject({
      reading: '2027-06-15T12:30',
      clockNotes: [],
    });
  });

  test('reads the arrival on the destination’s clock', () => {
    expect(calculateFromChicago('2027-06-16T01:00', 300, { tzOffsetHours: -2 }).reading).toBe(
      '2027-06-15T22:00',
    );
  });

  test.each([
    ['forward', '2027-03-14T04:00', '2027-03-13T22:00'],
    ['back', '2027-11-07T02:00', '2027-11-06T22:00'],
  ])('allows for the clocks going %s on the way', (direction, arriveBy, expectedReading) => {
    expect(calculateFromChicago(arriveBy, 300)).toMatchObject({
      reading: expectedReading,
      clockNotes: [`The clocks go ${direction} 1 h on the way. That is included.`],
    });
  });

  test('arrives before a time that the clocks skip', () => {
    expect(calculateFromChicago('2027-03-14T02:30', 60)).toMatchObject({
      reading: '2027-03-14T00:30',
      clockNotes: [expect.stringContaining('skip your arrival time')],
    });
  });

  test('says so when it is the second occurrence of a repeated time', () => {
    expect(calculateFromChicago('2027-11-07T03:30', 120)).toMatchObject({
      reading: '2027-11-07T01:30',
      clockNotes: [expect.stringContaining('This is the second')],
    });
  });

  test.each([
    ['2027-01-15T20:00', '2027-01-15T07:00'],
    ['2027-07-15T20:00', '2027-07-15T06:00'],
  ])('from Phoenix to reach Denver by %s is %s', (arriveBy, expectedReading) => {
    const draft = createDraft({ route: createRoute('America/Phoenix', 'America/Denver') });
    const deadline = resolveDeadline(arriveBy, draft, 'America/Phoenix');

    expect(calculateLatestDeparture(deadline, 780).reading).toBe(expectedReading);
  });

  test('uses the user’s offset over the route’s, even when it is 0', () => {
    const overrides = { route: createRoute(CHICAGO, 'America/Denver'), tzOffsetHours: 0 };

    expect(calculateFromChicago('2027-06-15T18:00', 60, overrides).reading).toBe(
      '2027-06-15T17:00',
    );
  });

  test('gives the Calculator the requested arrival, or an earlier one if that is skipped', () => {
    const scenarios = fc.record({
      arriveBy: readingsNearClockChanges,
      startZone: fc.constantFrom(...ZONES),
      tzOffsetHours: fc.integer({ min: -24, max: 28 }).map((halfHours) => halfHours / 2),
      totalMin: fc.nat(4000),
    });
    fc.assert(
      fc.property(scenarios, ({ arriveBy, startZone, tzOffsetHours, totalMin }) => {
        const deadline = resolveDeadline(arriveBy, createDraft({ tzOffsetHours }), startZone);
        const departure = new Date(
          calculateLatestDeparture(deadline, totalMin).instant,
        ).toISOString();
        const { arriveDest } = calculateArrival({ departure, startZone, tzOffsetHours }, totalMin);

        return deadline.isSkipped ? arriveDest < arriveBy : arriveDest === arriveBy;
      }),
    );
  });
});

test('a route’s deadline agrees with the IANA database', () => {
  fc.assert(
    fc.property(readingsNearClockChanges, fc.constantFrom(...ZONES), (arriveBy, endZone) => {
      const deadline = resolveDeadline(
        arriveBy,
        createDraft({ route: createRoute(CHICAGO, endZone) }),
        CHICAGO,
      );
      fc.pre(!deadline.isSkipped);

      expect(deadline.instant).toBe(moment.tz(arriveBy, endZone).valueOf());
    }),
  );
});

describe('rescheduling the trip', () => {
  const deadline = resolveDeadline('2027-06-15T18:00', createDraft(), CHICAGO);

  test('sets a departure that meets the deadline', () => {
    expect(
      rescheduleTrip(createDraft(), '2027-06-15T13:00', deadline, CHICAGO_CLOCK).departure,
    ).toEqual({ mode: 'picked', reading: '2027-06-15T13:00', zone: CHICAGO });
  });

  test('is refused when the trip would arrive at another time', () => {
    expect(rescheduleTrip(createDraft(), '2027-06-15T14:00', deadline, CHICAGO_CLOCK)).toBeNull();
  });
});

describe('the suggested arrival', () => {
  test('is the whole hour after an upcoming trip’s arrival', () => {
    const trip = createCalculatedTrip({ distance: { text: '320', unit: 'mi' } });

    expect(suggestArriveBy(trip, CHICAGO_CLOCK)).toBe('2027-06-15T14:00');
  });

  test('is tomorrow evening when the trip has already left', () => {
    const departure = { mode: 'picked', reading: '2027-06-01T08:00', zone: CHICAGO };

    expect(suggestArriveBy(createCalculatedTrip({ departure }), CHICAGO_CLOCK)).toBe(
      '2027-06-16T18:00',
    );
  });
});

test.each([
  ['', 'required'],
  ['0', undefined],
  ['12960', undefined],
  ['12961', 'range'],
])('a total stop time of "%s" has the error type %s', (text, expectedType) => {
  expect(validateTotalStopMinutes(text)?.type).toBe(expectedType);
});

import { US_LOCALE } from '@test/locales';
import { TOWNS } from '@test/localGeoService';
import { createRoute } from '@test/routes';
import { CHICAGO_CLOCK, createDraft } from '@test/trips';
import fc from 'fast-check';

import { createItinerary, getPlannedInstant, getPlannedTime } from './itinerary';
import { reviseArrival } from './revisedArrival';
import { toTripRoute } from './route';
import {
  compareDriveTimes,
  describeAssumptions,
  describePosition,
  describeRowTime,
  splitDistance,
} from './routeText';
import { resolveTrip } from './tripResolution';
import { getRouteDistance } from './tripRoute';

const TWO_STOPS = { stopCount: '2', avgStopMin: '30' };
const WESTBOUND_ROUTE = createRoute(TOWNS.denver, TOWNS.lasVegas);

const departAt = (reading) => ({ departure: { mode: 'picked', reading, zone: 'America/Chicago' } });
const applyRoute = (route) => ({ route: toTripRoute(route), distance: getRouteDistance(route) });
const getTitleAt = (itinerary, position) => describePosition(itinerary, position, US_LOCALE).title;

/** 600 mi at 60 mph, leaving at 08:00. */
function planRoute(draftOverrides = {}, route = createRoute()) {
  return createItinerary(
    route,
    createDraft({ ...departAt('2027-06-15T08:00'), ...draftOverrides }),
    CHICAGO_CLOCK,
  );
}

describe('the marker', () => {
  test('it counts the stops before it', () => {
    expect(describePosition(planRoute(TWO_STOPS), 0.5, US_LOCALE)).toEqual({
      title: 'Here by 13:30 CDT',
      detail: '300 mi in · 300 mi to go',
    });
  });

  test('on a stop it shows the arrival at that stop', () => {
    expect(getTitleAt(planRoute({ stopCount: '1', avgStopMin: '30' }), 0.5)).toBe(
      'Here by 13:00 CDT',
    );
  });

  test('it names the day after midnight', () => {
    expect(getTitleAt(planRoute(departAt('2027-06-15T22:00')), 0.5)).toBe('Here by Wed 03:00 CDT');
  });

  test('it names the date once a weekday would be ambiguous', () => {
    expect(getTitleAt(planRoute({ speed: { text: '2.5', unit: 'mi' } }), 1)).toBe(
      'Here by Fri, Jun 25 08:00 CDT',
    );
  });

  test('it reads the clock of the zone that it is in', () => {
    const itinerary = planRoute({}, createRoute(TOWNS.chicago, TOWNS.lasVegas));

    expect([0.1, 0.7, 1].map((position) => getTitleAt(itinerary, position))).toEqual([
      'Here by 09:00 CDT',
      'Here by 14:00 MDT',
      'Here by 16:00 PDT',
    ]);
  });

  test('it follows a clock change during the drive', () => {
    expect(getTitleAt(planRoute(departAt('2027-03-13T22:00')), 0.5)).toBe('Here by Sun 04:00 CDT');
  });

  test('the user’s offset, even 0, wins in the destination’s zone', () => {
    expect(getTitleAt(planRoute({ tzOffsetHours: 0 }, WESTBOUND_ROUTE), 0.99)).toBe(
      'Here by 17:54 destination time',
    );
  });
});

describe('the sheet', () => {
  test('rows name no zone on a trip within one', () => {
    expect(describeRowTime(planRoute(), 1, 0, US_LOCALE)).toEqual({
      time: '18:00',
      timeCaption: '',
    });
  });

  test('rows name their zone on a trip across zones', () => {
    expect(describeRowTime(planRoute({}, WESTBOUND_ROUTE), 1, 0, US_LOCALE)).toEqual({
      time: '17:00',
      timeCaption: 'PDT',
    });
  });

  test('the router’s time stands beside the driver’s own', () => {
    expect(compareDriveTimes(planRoute(TWO_STOPS))).toBe('Router’s time 12:00 · yours 10:00');
  });

  test('a distance typed over the route’s is pointed out', () => {
    expect(describeAssumptions(planRoute({ route: toTripRoute(createRoute()) }))).toBe(
      'Your trip uses 300 mi, not this route.',
    );
  });

  test('the reverse of the trip’s route does not count as in use', () => {
    expect(planRoute(applyRoute(createRoute(TOWNS.memphis, TOWNS.chicago))).isApplied).toBe(false);
  });

  test('times without a speed are said to use the route’s average', () => {
    const itinerary = planRoute({ ...applyRoute(createRoute()), speed: { text: '', unit: 'mi' } });

    expect(describeAssumptions(itinerary)).toBe('Times use the route’s 50 mph average.');
  });
});

test.each(['', '0', '201', '0.000001'])(
  'with a speed of "%s" the drive takes the router’s time',
  (text) => {
    expect(getTitleAt(planRoute({ speed: { text, unit: 'mi' } }), 1)).toBe('Here by 20:00 CDT');
  },
);

test.each(['', '99999999999999'])('a stop of "%s" minutes takes no time', (avgStopMin) => {
  expect(getTitleAt(planRoute({ stopCount: '1', avgStopMin }), 1)).toBe('Here by 18:00 CDT');
});

describe('I’m here now', () => {
  test('at mile 300 at 14:30 the arrival is 20:00, an hour late', () => {
    expect(reviseArrival(planRoute(TWO_STOPS), 0.5, Date.parse('2027-06-15T14:30-05:00'))).toEqual({
      arrival: { reading: '2027-06-15T20:00', zoneName: 'CDT' },
      delayMin: 60,
      remainingStopCount: 1,
    });
  });

  test('a driver ahead of the plan is early', () => {
    expect(
      reviseArrival(planRoute(TWO_STOPS), 0.5, Date.parse('2027-06-15T13:10-05:00')).delayMin,
    ).toBe(-20);
  });

  test('a trip that leaves "now" is neither early nor late', () => {
    expect(
      reviseArrival(planRoute({ departure: { mode: 'now' } }), 0.5, CHICAGO_CLOCK.now),
    ).toMatchObject({ arrival: { reading: '2027-06-15T13:00' }, delayMin: null });
  });
});

describe('for any trip that uses its route’s distance', () => {
  const townArbitrary = fc.constantFrom(...Object.values(TOWNS));
  const unitArbitrary = fc.constantFrom('mi', 'km');
  const positionArbitrary = fc.integer({ min: 0, max: 997 }).map((step) => step / 997);
  const createDecimalArbitrary = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => String(tenths / 10));
  const tripArbitrary = fc
    .tuple(
      townArbitrary,
      townArbitrary,
      fc.integer({ min: 100, max: 6_000_000 }),
      fc.record({
        distanceUnit: unitArbitrary,
        speed: fc.record({ text: createDecimalArbitrary(5, 120), unit: unitArbitrary }),
        tzOffsetHours: fc.constantFrom(null, null, 0, -2, 5.5),
        stopMode: fc.constantFrom('average', 'each'),
        stopCount: fc.nat(9).map(String),
        avgStopMin: createDecimalArbitrary(0, 600),
        stopMins: fc.array(createDecimalArbitrary(0, 600), { minLength: 9, maxLength: 9 }),
      }),
      fc.constantFrom('2027-03-13T22:00', '2027-06-15T08:00', '2027-11-06T22:00'),
    )
    .map(([start, end, distanceMeters, fields, reading]) => {
      const route = createRoute(start, end, { distanceMeters });
      return planRoute({ ...fields, ...applyRoute(route), ...departAt(reading) }, route);
    });

  test('the end equals the arrival on Results', () => {
    fc.assert(
      fc.property(tripArbitrary, (itinerary) => {
        expect(getPlannedTime(itinerary, 1).reading).toBe(
          resolveTrip(itinerary.draft, CHICAGO_CLOCK).result.arriveDest,
        );
      }),
    );
  });

  test('a later position is never reached earlier', () => {
    fc.assert(
      fc.property(
        tripArbitrary,
        positionArbitrary,
        positionArbitrary,
        (itinerary, first, second) => {
          expect(getPlannedInstant(itinerary, Math.max(first, second))).toBeGreaterThanOrEqual(
            getPlannedInstant(itinerary, Math.min(first, second)),
          );
        },
      ),
    );
  });

  test('the distance in and the distance to go add up to the whole', () => {
    fc.assert(
      fc.property(tripArbitrary, positionArbitrary, (itinerary, position) => {
        const { covered, remaining } = splitDistance(itinerary, position);

        expect(parseFloat(covered) + parseFloat(remaining)).toBeCloseTo(
          parseFloat(splitDistance(itinerary, 1).covered),
          6,
        );
      }),
    );
  });

  test('a driver who keeps to the plan arrives as planned', () => {
    fc.assert(
      fc.property(tripArbitrary, positionArbitrary, (itinerary, position) => {
        expect(
          reviseArrival(itinerary, position, getPlannedInstant(itinerary, position)),
        ).toMatchObject({ arrival: getPlannedTime(itinerary, 1), delayMin: 0 });
      }),
    );
  });
});

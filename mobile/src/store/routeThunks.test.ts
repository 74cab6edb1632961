import { ROUTE_TOTALS, TOWNS } from '@test/localGeoService';
import { createEndpoints } from '@test/routes';
import { createTestServices } from '@test/testServices';

import { toTripRoute } from '@/domain/route';

import { loadStore } from './loadStore';
import { selectRoute } from './routeSlice';
import { estimateRoute, restoreRoute } from './routeThunks';
import { selectCalculatedTrip, selectOffsetSuggestion } from './tripSelectors';
import { departureChanged, measureTyped, offsetChanged, routeApplied } from './tripSlice';

const { signal } = new AbortController();

test.each([
  ['estimate', estimateRoute],
  ['restore', restoreRoute],
])('a slow %s never replaces a later estimate', async (_name, requestSlowRoute) => {
  const services = createTestServices();
  const store = await loadStore(services);
  let resolveSlowRoute;
  services.geo.findRoute.mockReturnValueOnce(
    new Promise((resolve) => (resolveSlowRoute = resolve)),
  );
  const slowRequest = store.dispatch(requestSlowRoute(createEndpoints(), signal));
  await store.dispatch(estimateRoute(createEndpoints(TOWNS.phoenix, TOWNS.denver), signal));

  resolveSlowRoute({ ...ROUTE_TOTALS, polyline: [TOWNS.chicago, TOWNS.memphis] });
  await slowRequest;

  expect(selectRoute(store.getState()).endpoints.end.text).toBe('Denver, CO');
});

describe('a trip of 600 mi at 60 mph that takes its distance from a route', () => {
  async function planTrip(startTown, endTown, reading, offsetHours = null) {
    const store = await loadStore(createTestServices());
    store.dispatch(measureTyped({ field: 'speed', text: '60' }));
    store.dispatch(departureChanged({ mode: 'picked', reading, zone: 'America/Chicago' }));
    store.dispatch(offsetChanged(offsetHours));
    await store.dispatch(estimateRoute(createEndpoints(startTown, endTown), signal));
    store.dispatch(routeApplied(toTripRoute(selectRoute(store.getState()))));
    return {
      ...selectCalculatedTrip(store.getState()),
      suggestion: selectOffsetSuggestion(store.getState()),
    };
  }

  test.each([
    ['July', 1, '2027-07-15T08:00'],
    ['January', 0, '2027-01-15T08:00'],
  ])('Phoenix to Denver in %s has an offset of %i', async (_month, expectedHours, reading) => {
    const { input } = await planTrip(TOWNS.phoenix, TOWNS.denver, reading);

    expect(input.tzOffsetHours).toBe(expectedHours);
  });

  test('the zones are compared at the arrival, after Denver’s clocks have changed', async () => {
    const { input } = await planTrip(TOWNS.phoenix, TOWNS.denver, '2027-03-13T22:00');

    expect(input.tzOffsetHours).toBe(1);
  });

  test('Delhi to Kathmandu arrives exactly 15 minutes later on the clock', async () => {
    const { result } = await planTrip(TOWNS.delhi, TOWNS.kathmandu, '2027-07-15T08:00');

    expect(result).toMatchObject({
      arriveStart: '2027-07-15T18:00',
      arriveDest: '2027-07-15T18:15',
    });
  });

  test('Delhi to Kathmandu explains an offset that the steps cannot hold', async () => {
    const { suggestion } = await planTrip(TOWNS.delhi, TOWNS.kathmandu, '2027-07-15T08:00');

    expect(suggestion.description).toMatch(
      /^Kathmandu \(UTC\+5:45\) is 15 min ahead of Delhi .* steps cannot reach that/,
    );
  });

  test('a picked departure keeps its clock reading in the route’s start zone', async () => {
    const { input } = await planTrip(TOWNS.phoenix, TOWNS.denver, '2027-07-15T08:00');

    expect(Date.parse(input.departure)).toBe(Date.parse('2027-07-15T08:00-07:00'));
  });

  test('an offset of 0 that the user set wins over the suggestion', async () => {
    const { result } = await planTrip(TOWNS.phoenix, TOWNS.denver, '2027-07-15T08:00', 0);

    expect(result.arriveDest).toBe('2027-07-15T18:00');
  });
});

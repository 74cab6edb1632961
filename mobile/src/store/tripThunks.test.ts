import { US_LOCALE } from '@test/locales';
import { createTestServices } from '@test/testServices';
import { createDraft } from '@test/trips';

import { loadStore } from './loadStore';
import { selectCalculatedTrip } from './tripSelectors';
import { measureTyped, selectDraft, stopsChanged, tripLoaded } from './tripSlice';
import { pinDeparture, syncWithDevice } from './tripThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A five-hour trip, opened at 08:00 on 15 June in Chicago. */
async function openTrip(draftOverrides = {}, services = createTestServices()) {
  jest.setSystemTime(Date.parse('2027-06-15T08:00-05:00'));
  const store = await loadStore(services);
  store.dispatch(tripLoaded(createDraft(draftOverrides)));
  return store;
}

function advanceClock(store, chicagoReading) {
  jest.setSystemTime(Date.parse(`${chicagoReading}-05:00`));
  store.dispatch(syncWithDevice());
}

const getResult = (store) => selectCalculatedTrip(store.getState()).result;
const getDepartureMode = (store) => selectDraft(store.getState()).departure.mode;

test('a live departure follows the clock', async () => {
  const store = await openTrip();

  advanceClock(store, '2027-06-15T09:00');

  expect(getResult(store).arriveStart).toBe('2027-06-15T14:00');
});

test('adding a stop later does not move a pinned departure', async () => {
  const store = await openTrip();
  advanceClock(store, '2027-06-15T09:00');
  store.dispatch(pinDeparture());
  advanceClock(store, '2027-06-15T11:00');

  store.dispatch(stopsChanged({ stopCount: '1', avgStopMin: '30' }));
  store.dispatch(pinDeparture());

  expect(getResult(store).arriveStart).toBe('2027-06-15T14:30');
});

test.each([
  ['2027-06-16T00:59', 'pinned'],
  ['2027-06-16T01:00', 'now'],
])('at %s a departure pinned for a 13:00 arrival is %s', async (reading, mode) => {
  const store = await openTrip();
  store.dispatch(pinDeparture());

  advanceClock(store, reading);

  expect(getDepartureMode(store)).toBe(mode);
});

test('a half-typed distance does not expire the departure of a long trip', async () => {
  const store = await openTrip({ distance: { text: '3000', unit: 'mi' } });
  store.dispatch(pinDeparture());
  store.dispatch(measureTyped({ field: 'distance', text: '3' }));

  advanceClock(store, '2027-06-16T08:00');

  expect(getDepartureMode(store)).toBe('pinned');
});

test('a picked departure never expires', async () => {
  const store = await openTrip({
    departure: { mode: 'picked', reading: '2027-06-15T08:00', zone: 'America/Chicago' },
  });
  store.dispatch(pinDeparture());

  advanceClock(store, '2027-07-15T08:00');

  expect(getResult(store).arriveStart).toBe('2027-06-15T13:00');
});

test('the trip keeps its start zone when the phone moves from Warsaw to Vilnius', async () => {
  const services = createTestServices();
  services.getLocale.mockReturnValue({ ...US_LOCALE, timeZone: 'Europe/Warsaw' });
  const store = await openTrip(
    { distance: { text: '375', unit: 'mi' }, tzOffsetHours: 1 },
    services,
  );
  jest.setSystemTime(Date.parse('2027-06-16T10:00+02:00'));
  store.dispatch(pinDeparture());

  services.getLocale.mockReturnValue({ ...US_LOCALE, timeZone: 'Europe/Vilnius' });
  store.dispatch(pinDeparture());

  expect(getResult(store)).toMatchObject({
    arriveStart: '2027-06-16T16:15',
    arriveDest: '2027-06-16T17:15',
  });
});

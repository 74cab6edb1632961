import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import { createMemoryStorage } from '@test/memoryStorage';
import { createTestServices } from '@test/testServices';
import { createCalculatedTrip } from '@test/trips';
import fc from 'fast-check';

import { getShownText } from '@/domain/tripDraft';
import { DISTANCE_UNITS, ECONOMY_UNITS, PRICE_UNITS } from '@/domain/units';

import { loadStore } from './loadStore';
import { selectCalculatedTrip } from './tripSelectors';
import { measureTyped, numbersKept, selectDraft, speedRereadAsKmh, unitToggled } from './tripSlice';

async function createTripDriver(serviceOverrides) {
  const store = await loadStore(createTestServices(serviceOverrides));
  return {
    dispatch: store.dispatch,
    typeMeasures: (textByField) =>
      Object.entries(textByField).forEach(([field, text]) =>
        store.dispatch(measureTyped({ field, text })),
      ),
    toggleUnit: (units) => store.dispatch(unitToggled(units)),
    getDraft: () => selectDraft(store.getState()),
    getShownTexts: (...fields) =>
      fields.map((field) => getShownText(selectDraft(store.getState()), field)),
    getResult: () => selectCalculatedTrip(store.getState())?.result,
  };
}

test('the km toggle converts what is shown and keeps the time', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '300', speed: '60', fuelEconomy: '30' });

  trip.toggleUnit({ distanceUnit: 'km' });

  expect(trip.getShownTexts('distance', 'speed', 'fuelEconomy')).toEqual(['482.8', '96.6', '30']);
  expect(trip.getResult().totalMin).toBe(300);
});

test('chart rows step in the new unit after a toggle', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '300', speed: '60' });

  trip.toggleUnit({ distanceUnit: 'km' });

  expect(
    trip
      .getResult()
      .chartRows.slice(3, 6)
      .map((row) => row.speed),
  ).toEqual([91.6, 96.6, 101.6]);
});

test('twenty toggles return the typed text', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '2000', speed: '65' });

  for (let count = 1; count <= 20; count += 1)
    trip.toggleUnit({ distanceUnit: DISTANCE_UNITS[count % 2] });

  expect(trip.getShownTexts('distance', 'speed')).toEqual(['2000', '65']);
  expect(trip.getResult().totalMin).toBe(30 * 60 + 46);
});

test('a distance typed in km mixes with a speed typed in mph', async () => {
  const trip = await createTripDriver();
  trip.toggleUnit({ distanceUnit: 'km' });
  trip.typeMeasures({ distance: '840' });
  trip.toggleUnit({ distanceUnit: 'mi' });
  trip.typeMeasures({ speed: '70' });

  trip.toggleUnit({ distanceUnit: 'km' });

  expect(trip.getShownTexts('distance', 'speed')).toEqual(['840', '112.7']);
  expect(trip.getResult().totalMin).toBe(7 * 60 + 27);
});

test('a small converted value does not show as 0', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '0.01' });

  trip.toggleUnit({ distanceUnit: 'km' });

  expect(trip.getShownTexts('distance')).toEqual(['0.016']);
});

test('keeping the numbers relabels only the fields of the last toggle', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '500', fuelEconomy: '30' });
  trip.toggleUnit({ economyUnit: 'kpl' });
  trip.toggleUnit({ distanceUnit: 'km' });

  trip.dispatch(numbersKept());

  expect(trip.getShownTexts('distance', 'fuelEconomy')).toEqual(['500', '12.75']);
});

test('rereading the speed as km/h leaves the distance alone', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ distance: '300', speed: '110' });

  trip.dispatch(speedRereadAsKmh());

  expect(trip.getShownTexts('distance', 'speed')).toEqual(['300', '68.4']);
});

test('18 KPL shows as 5.56 L/100 km', async () => {
  const trip = await createTripDriver();
  trip.toggleUnit({ economyUnit: 'kpl' });
  trip.typeMeasures({ fuelEconomy: '18' });

  trip.toggleUnit({ economyUnit: 'l100km' });

  expect(trip.getShownTexts('fuelEconomy')).toEqual(['5.56']);
});

test('the price unit follows the economy unit', async () => {
  const trip = await createTripDriver();
  trip.typeMeasures({ fuelPrice: '3.50' });

  trip.toggleUnit({ economyUnit: 'kpl' });

  expect(trip.getShownTexts('fuelPrice')).toEqual(['0.925']);
});

test('a picked price unit no longer follows the economy unit', async () => {
  const trip = await createTripDriver();
  trip.toggleUnit({ priceUnit: 'perLitre' });
  trip.typeMeasures({ fuelPrice: '1.55' });
  trip.toggleUnit({ economyUnit: 'kpl' });

  trip.toggleUnit({ economyUnit: 'mpg' });

  expect(trip.getShownTexts('fuelPrice')).toEqual(['1.55']);
});

test('any run of toggles within the limits leaves the times and the cost unchanged', async () => {
  const decimalText = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => String(value / 1000));
  const anyMeasures = fc.record({
    distance: decimalText(1, 12000),
    speed: decimalText(2, 124),
    fuelEconomy: decimalText(1, 99),
    fuelPrice: decimalText(0, 20),
  });
  const anyToggles = fc.array(
    fc.oneof(
      fc.record({ distanceUnit: fc.constantFrom(...DISTANCE_UNITS) }),
      fc.record({ economyUnit: fc.constantFrom(...ECONOMY_UNITS) }),
      fc.record({ priceUnit: fc.constantFrom(...PRICE_UNITS) }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(
      anyToggles,
      anyMeasures,
      anyToggles,
      async (initialToggles, measures, toggles) => {
        const trip = await createTripDriver();
        initialToggles.forEach(trip.toggleUnit);
        trip.typeMeasures(measures);
        const { totalMin, arriveDest, fuelCost } = trip.getResult();

        toggles.forEach(trip.toggleUnit);

        expect(trip.getResult()).toMatchObject({ totalMin, arriveDest, fuelCost });
      },
    ),
  );
});

test.each([
  [US_LOCALE, 'mi', 'mpg'],
  [{ ...US_LOCALE, measurementSystem: 'uk' }, 'mi', 'ukMpg'],
  [GERMAN_LOCALE, 'km', 'l100km'],
])('first-run units follow the device (%#)', async (locale, distanceUnit, economyUnit) => {
  const trip = await createTripDriver({ getLocale: () => locale });

  expect(trip.getDraft()).toMatchObject({ distanceUnit, economyUnit });
});

test('a stored trip without its optional draft gives the same result', async () => {
  const { input, result } = createCalculatedTrip({
    stopCount: '2',
    avgStopMin: '7.5',
    tzOffsetHours: -1,
  });
  const storage = createMemoryStorage({
    lastTripInput: JSON.stringify({ ...input, draft: undefined }),
  });

  const trip = await createTripDriver({ storage });

  expect(trip.getResult()).toEqual(result);
});

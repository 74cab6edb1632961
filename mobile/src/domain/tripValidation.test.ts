import { createDraft } from '@test/trips';

import { validateTrip } from './tripValidation';

const miles = (text) => ({ text, unit: 'mi' });

test.each([
  [{ distance: miles('') }, 'distance', 'Enter the distance.'],
  [{ distance: miles('.') }, 'distance', 'Enter the distance.'],
  [{ distance: miles('0') }, 'distance', 'Distance must be more than 0 mi.'],
  [{ distance: miles('20000.1') }, 'distance', 'Distance can be up to 20000 mi.'],
  [{ speed: miles('0') }, 'speed', 'Speed must be more than 0 mph.'],
  [{ speed: miles('150'), distanceUnit: 'km' }, 'speed', 'Speed can be up to 200 km/h.'],
  [
    { distance: miles('20000'), speed: miles('0.000001') },
    'speed',
    'At this speed the drive takes more than a year.',
  ],
  [{ stopCount: '' }, 'stopCount', 'Enter the number of stops, or 0.'],
  [{ stopCount: '1', avgStopMin: '1441' }, 'avgStopMin', 'A stop can be up to 1440 min (24 h).'],
  [{ stopCount: '1', stopMode: 'each' }, 'stopMin0', 'Enter the minutes.'],
  [
    { fuelEconomy: { text: '0', unit: 'l100km' } },
    'fuelEconomy',
    'Fuel economy must be more than 0.',
  ],
  [{ chartIncrement: '0' }, 'chartIncrement', 'Enter a step from 1 to 50 mph.'],
  [{ chartIncrement: '51' }, 'chartIncrement', 'Enter a step from 1 to 50 mph.'],
])('%j is an error on %s', (overrides, field, message) => {
  expect(validateTrip(createDraft(overrides))).toMatchObject([{ field, message }]);
});

test('values at their limits are valid', () => {
  const draft = createDraft({
    distance: miles('20000'),
    speed: miles('200'),
    stopCount: '9',
    avgStopMin: '1440',
    chartIncrement: '50',
  });

  expect(validateTrip(draft)).toEqual([]);
});

test('stops that are not in use are not validated', () => {
  const draft = createDraft({
    stopMode: 'each',
    stopCount: '1',
    avgStopMin: '9999',
    stopMins: ['0', '9999'],
  });

  expect(validateTrip(draft)).toEqual([]);
});

import { US_LOCALE } from '@test/locales';
import { createCalculatedTrip } from '@test/trips';

import { composeArrivalMessage, describeClockChange, describeFuelWorking } from './tripText';

test('the fuel working converts to the unit that fuel is sold in', () => {
  const trip = createCalculatedTrip({
    distance: { text: '259', unit: 'mi' },
    economyUnit: 'ukMpg',
    fuelEconomy: { text: '45', unit: 'ukMpg' },
    fuelPrice: { text: '1.459', unit: 'perLitre' },
  });

  expect(describeFuelWorking(trip, { currencySymbol: '£' })).toEqual([
    '259 mi at 45 UK MPG is 5.76 UK gal',
    '26.17 L at £1.459 a litre is £38.18',
  ]);
});

test('a currency symbol that is a word follows the amount', () => {
  const trip = createCalculatedTrip({
    fuelEconomy: { text: '30', unit: 'mpg' },
    fuelPrice: { text: '0', unit: 'perGallon' },
  });

  expect(describeFuelWorking(trip, { currencySymbol: 'zł' })[1]).toBe(
    '10 gal at 0.00 zł a gallon is 0.00 zł',
  );
});

test('a clock change during the drive is explained', () => {
  const trip = createCalculatedTrip({
    departure: { mode: 'picked', reading: '2027-11-06T22:00', zone: 'America/Chicago' },
  });

  expect(describeClockChange(trip)).toBe('The clocks go back 1 h on the way. That is included.');
});

test('the shared message gives the arrival in both zones', () => {
  expect(composeArrivalMessage(createCalculatedTrip({ tzOffsetHours: -1 }), US_LOCALE)).toBe(
    'There by 12:00 on Tue, Jun 15, destination time (13:00 on Tue, Jun 15 at the start).\n' +
      'Leaving 08:00 on Tue, Jun 15: 300 mi at 60 mph, no stops, 5:00 in all.',
  );
});

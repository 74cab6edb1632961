import { expect } from './support/fixtures';
import { test } from './support/routeDriver';

const TRIPS = [
  {
    locale: 'en-US-u-hc-h23',
    start: 'Chicago',
    end: 'Denver',
    departure: '2027-03-13T08:00',
    fields: {
      Distance: '1,000',
      'Average speed': '65',
      'Fuel economy': '25',
      'Fuel price': '3.50',
    },
    stops: [20, 45, 20, 720, 20, 45],
    expected: {
      total: '29:53',
      startArrival: 'Sun, Mar 14 · 14:53',
      arrival: 'Sun, Mar 14 · 13:53',
      cost: '$140.00',
    },
  },
  {
    locale: 'fr-CA',
    start: 'Toronto',
    end: 'Chicago',
    departure: '2027-06-18T08:00',
    fields: {
      Distance: '840',
      'Average speed': '100',
      'Fuel economy': '8,5',
      'Fuel price': '1,55',
    },
    stops: [30, 45],
    expected: {
      total: '9:39',
      startArrival: 'Fri 18 Jun · 17:39',
      arrival: 'Fri 18 Jun · 16:39',
      cost: '$110.67',
    },
  },
  {
    locale: 'en-GB',
    start: 'London',
    end: 'Paris',
    departure: '2027-06-18T08:00',
    fields: { Distance: '259', 'Average speed': '60', 'Fuel economy': '45', 'Fuel price': '1.459' },
    stops: [95, 20],
    expected: {
      total: '6:14',
      startArrival: 'Fri 18 Jun · 14:14',
      arrival: 'Fri 18 Jun · 15:14',
      cost: '£38.18',
    },
  },
];

for (const { locale, start, end, departure, fields, stops, expected } of TRIPS) {
  test(`${start} to ${end} goes from an empty app, through a restart, to a saved note`, async ({
    app,
    routeMap,
  }) => {
    await app.open({ locale, now: '2027-03-01T12:00Z' });
    await routeMap.estimateDistance(start, end);
    await app.pressButton('Use this distance');
    for (const [label, keys] of Object.entries(fields)) {
      await app.getField(label).click({ clickCount: 3 });
      await app.getField(label).pressSequentially(keys);
    }
    await app.pickDateTime('Departure', departure);

    await app.restart();
    await app.selectOption('Each stop');
    await app.fillFields({ Stops: String(stops.length) });
    for (const [index, minutes] of stops.entries())
      await app.getField(`Stop ${index + 1}`).fill(String(minutes));
    await app.pressButton('Calculate');

    await expect(app.getFigure(`Total trip time: ${expected.total}`)).toBeVisible();
    await expect(app.getFigure(`Start time zone: ${expected.startArrival}`)).toBeVisible();
    await expect(app.getFigure(`There by ${expected.arrival}, destination time`)).toBeVisible();
    await expect(app.getFigure(`Fuel cost: ${expected.cost}`)).toBeVisible();

    await app.pressButton('Save as note');
    await app.pressButton('Save');

    await expect(app.getText(`${expected.total} total · ${expected.cost} fuel`)).toBeVisible();
  });
}

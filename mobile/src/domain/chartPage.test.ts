import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import { createCalculatedTrip } from '@test/trips';
import fc from 'fast-check';

import { renderChartPage } from './chartPage';

const TAG_PATTERN = /<[^>]*>/g;

function renderText(draftOverrides = {}, locale = US_LOCALE) {
  return renderChartPage(createCalculatedTrip(draftOverrides), locale)
    .replace(TAG_PATTERN, ' ')
    .replace(/\s+/g, ' ');
}

function renderWithLabel(label) {
  const endpoint = { label, zone: 'America/Chicago' };
  const route = { start: endpoint, end: endpoint, distanceMeters: 482_803, durationSec: 18_000 };
  return renderChartPage(createCalculatedTrip({ route }), US_LOCALE);
}

test('the page states the trip', () => {
  expect(renderText({ stopCount: '3', avgStopMin: '20' })).toContain(
    'Distance 300 mi Planned speed 60 mph Stops 3 stops, 1 h Departure, start zone Tue, Jun 15, 2027 · 08:00',
  );
});

test('a row has its total, both arrivals with their dates, and its difference', () => {
  expect(renderText({ tzOffsetHours: 11 })).toContain(
    '50 6:00 Tue, Jun 15 14:00 Wed, Jun 16 01:00 +1:00',
  );
});

test('the base row is marked in words', () => {
  expect(renderText()).toContain('60 Plan 5:00');
});

test('the page has blanks for the actual arrival and speed', () => {
  expect(renderText({ distanceUnit: 'km' })).toContain(
    'Actual arrival, start zone Actual average speed, km/h',
  );
});

test.each([
  [{ ...US_LOCALE, uses24HourClock: false }, 'Tue, Jun 15 1:00 PM'],
  [GERMAN_LOCALE, 'Tue 15 Jun 13:00'],
])('dates and times follow the device (%#)', (locale, expectedText) => {
  expect(renderText({}, locale)).toContain(expectedText);
});

test('an address is escaped', () => {
  expect(renderWithLabel('<b>B&B</b>')).toContain('&lt;b&gt;B&amp;B&lt;/b&gt;');
});

test('no address changes the page’s tags', () => {
  const expectedTags = renderWithLabel('Austin').match(TAG_PATTERN);
  fc.assert(
    fc.property(fc.string(), (label) => {
      expect(renderWithLabel(label).match(TAG_PATTERN)).toEqual(expectedTags);
    }),
  );
});

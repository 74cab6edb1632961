import fc from 'fast-check';

import { formatOpeningHours } from './openingHours';

const CLOCK_12 = { uses24HourClock: false };
const CLOCK_24 = { uses24HourClock: true };

test('each rule becomes a row on the 12-hour clock', () => {
  expect(formatOpeningHours('Mo-Fr 08:00-18:00; Sa,Su 09:30-12:00; PH off', CLOCK_12)).toEqual([
    { days: 'Mon–Fri', hours: ['8:00 AM – 6:00 PM'] },
    { days: 'Sat, Sun', hours: ['9:30 AM – 12:00 PM'] },
    { days: 'Holidays', hours: ['Closed'] },
  ]);
});

test('a midday break gives two ranges in one row', () => {
  expect(formatOpeningHours('Mo 08:00-12:00, 13:30-18:30', CLOCK_24)).toEqual([
    { days: 'Mon', hours: ['08:00 – 12:00', '13:30 – 18:30'] },
  ]);
});

test('a comma between hours and a day starts a new rule', () => {
  const rows = formatOpeningHours('Mo-Th 11:00-23:00, Fr,Sa 11:00-01:00', CLOCK_24);
  expect(rows.map(({ days }) => days)).toEqual(['Mon–Thu', 'Fri, Sat']);
});

test.each(['24/7', '00:00-24:00', 'Mo-Su 00:00-24:00'])('%s is open all day, every day', (text) => {
  expect(formatOpeningHours(text, CLOCK_12)).toEqual([
    { days: 'Every day', hours: ['Open 24 hours'] },
  ]);
});

test.each([
  ['Fr 17:00-24:00', '5:00 PM – 12:00 AM'],
  ['Fr 17:00-26:00', '5:00 PM – 2:00 AM'],
])('%s closes at or after midnight', (text, expected) => {
  expect(formatOpeningHours(text, CLOCK_12)[0].hours).toEqual([expected]);
});

test('hours on an unknown clock are kept as written', () => {
  expect(formatOpeningHours('sa 9:30-4:00', CLOCK_12)).toEqual([
    { days: 'Sat', hours: ['9:30-4:00'] },
  ]);
});

test.each(['May-Sep Mo-Fr 08:00-18:00', 'Mon-Sat 7am to 10pm', 'Weekdays 7-3'])(
  'the rule "%s" is kept as written',
  (text) => {
    expect(formatOpeningHours(text, CLOCK_12)).toEqual([{ days: null, hours: [text] }]);
  },
);

test('no text produces an empty row', () => {
  const fragment = fc.constantFrom('Mo', 'su', '-', ',', ';', ' ', '08:00', '49:59', 'off', 'x');
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      for (const { hours } of formatOpeningHours(fragments.join(''), CLOCK_12)) {
        expect(hours.join('')).not.toMatch(/^$|NaN/);
      }
    }),
  );
});

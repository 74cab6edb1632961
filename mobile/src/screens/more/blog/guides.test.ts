import { US_LOCALE } from '@test/locales';

import { getSpeedPresets } from '@/domain/speedEntry';

import { buildAverageSpeedGuide } from './averageSpeedGuide';
import { buildDrivingFasterGuide } from './drivingFasterGuide';
import { buildTimeZonesGuide } from './timeZonesGuide';

describe.each([
  { unit: 'mi', totals: ['300', '56', '5:23'], delay: '46 min' },
  { unit: 'km', totals: ['500', '96', '5:13'], delay: '40 min' },
])('the average speed guide in $unit', ({ unit, totals, delay }) => {
  const [example, cost] = buildAverageSpeedGuide({ unit, locale: US_LOCALE }).sections;

  test('totals its example drive', () => {
    expect(example.table.totalRow).toEqual(['Whole drive', ...totals]);
  });

  test('uses the Calculator’s speed presets', () => {
    expect(example.table.rows.map(([label, , speed]) => ({ label, speed: Number(speed) }))).toEqual(
      getSpeedPresets(unit, null),
    );
  });

  test('is right that the drive is nearly three-quarters highway', () => {
    const highwayShare = example.table.rows.at(-1)[1] / example.table.totalRow[1];

    expect(highwayShare).toBeGreaterThan(0.7);
    expect(highwayShare).toBeLessThan(0.75);
  });

  test('states the delay from planning at the cruising speed', () => {
    expect(cost.paragraphs[0]).toContain(`${delay} late`);
  });
});

describe.each([
  {
    unit: 'mi',
    stepSavings: [50, 30, 20, 14, 11],
    longestRow: ['300 mi', '37 min'],
    drag: '33%',
    hourly: '8 min',
  },
  {
    unit: 'km',
    stepSavings: [50, 25, 15, 10],
    longestRow: ['500 km', '42 min'],
    drag: '40%',
    hourly: '9 min',
  },
])('the driving faster guide in $unit', ({ unit, stepSavings, longestRow, drag, hourly }) => {
  const { sections, ruleOfThumb } = buildDrivingFasterGuide({ unit, locale: US_LOCALE });
  const [steps, distances, price] = sections;

  test('shows each step saving less than the one before', () => {
    expect(steps.bars.map((bar) => bar.minutes)).toEqual(stepSavings);
  });

  test('states the saving on a long drive', () => {
    expect(distances.table.rows.at(-1)).toEqual(longestRow);
  });

  test('states the saving per hour', () => {
    expect(ruleOfThumb).toContain(`${hourly} an hour`);
  });

  test('states the growth in air resistance', () => {
    expect(price.paragraphs[0]).toContain(`${drag} greater`);
  });
});

describe('the time zones guide', () => {
  const [directions, seasons, clockChanges] = buildTimeZonesGuide({
    unit: 'mi',
    locale: US_LOCALE,
  }).sections;

  test('arrives later eastbound than westbound', () => {
    expect(directions.table.rows).toEqual([
      ['East to Detroit', '14:00'],
      ['West to Chicago', '12:00'],
    ]);
  });

  test('lists the offsets in January and July', () => {
    expect(seasons.table.rows).toEqual([
      ['Phoenix to Denver', '0 h', '+1 h'],
      ['Brisbane to Sydney', '+1 h', '0 h'],
      ['Sydney to Adelaide', '−0.5 h', '−0.5 h'],
      ['Madrid to Lisbon', '−1 h', '−1 h'],
    ]);
  });

  test('states the arrival on both clock change nights', () => {
    expect(clockChanges.paragraphs[0]).toMatch(/forward you arrive at 04:00.*back, it is 02:00/);
  });
});

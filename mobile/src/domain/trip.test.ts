import fc from 'fast-check';

import { calculateTrip } from './trip';

function calculate(overrides) {
  return calculateTrip({
    distance: 300,
    distanceUnit: 'mi',
    speed: 60,
    departure: '2027-06-15T12:00Z',
    startZone: 'America/New_York',
    tzOffsetHours: 0,
    stopMode: 'average',
    stopCount: 0,
    avgStopMin: 0,
    stopMins: [],
    fuelEconomy: null,
    economyUnit: 'mpg',
    fuelPrice: null,
    chartIncrement: 5,
    updatedAt: '2027-01-01T00:00Z',
    ...overrides,
  });
}

describe('driving time', () => {
  test.each([
    [300, 60, 300],
    [41, 40, 62],
    [1000, 70, 857],
    [2800, 65, 2585],
    [300, 20.1, 896],
    [0.1, 60, 0],
    [20000, 200, 6000],
    [1e-7, 1e-7, 60],
  ])('%d mi at %d mph takes %d minutes', (distance, speed, driveMin) => {
    expect(calculate({ distance, speed }).driveMin).toBe(driveMin);
  });
});

describe('stop time', () => {
  test.each([
    [3, 20, 60],
    [2, 15, 30],
    [3, 7.5, 23],
    [9, 1440, 12960],
  ])('%d stops averaging %d minutes add %d', (stopCount, avgStopMin, stopMin) => {
    expect(calculate({ stopCount, avgStopMin })).toMatchObject({
      stopMin,
      totalMin: 300 + stopMin,
    });
  });

  test.each([
    [2, [15, 45], 60],
    [3, [10.1, 10.2, 10.2], 31],
    [1, [15, 45], 15],
  ])('the first %d of the stops %j add %d minutes', (stopCount, stopMins, stopMin) => {
    expect(calculate({ stopMode: 'each', avgStopMin: 99, stopCount, stopMins }).stopMin).toBe(
      stopMin,
    );
  });
});

describe('arrival', () => {
  test.each`
    scenario               | startZone                | departure              | minutes | offset  | arriveStart           | arriveDest
    ${'the same day'}      | ${'America/New_York'}    | ${'2027-06-15T12:00Z'} | ${300}  | ${0}    | ${'2027-06-15T13:00'} | ${'2027-06-15T13:00'}
    ${'midnight'}          | ${'America/New_York'}    | ${'2027-06-16T02:00Z'} | ${300}  | ${-2}   | ${'2027-06-16T03:00'} | ${'2027-06-16T01:00'}
    ${'spring DST'}        | ${'America/Chicago'}     | ${'2027-03-14T04:00Z'} | ${300}  | ${0}    | ${'2027-03-14T04:00'} | ${'2027-03-14T04:00'}
    ${'autumn DST'}        | ${'America/Chicago'}     | ${'2027-11-07T03:00Z'} | ${300}  | ${0}    | ${'2027-11-07T02:00'} | ${'2027-11-07T02:00'}
    ${'the repeated hour'} | ${'America/New_York'}    | ${'2027-11-07T05:30Z'} | ${45}   | ${0}    | ${'2027-11-07T01:15'} | ${'2027-11-07T01:15'}
    ${'the skipped hour'}  | ${'America/New_York'}    | ${'2027-03-14T03:00Z'} | ${270}  | ${-1}   | ${'2027-03-14T03:30'} | ${'2027-03-14T02:30'}
    ${'half-hour DST'}     | ${'Australia/Lord_Howe'} | ${'2027-10-02T12:00Z'} | ${300}  | ${0}    | ${'2027-10-03T04:00'} | ${'2027-10-03T04:00'}
    ${'a leap day'}        | ${'Europe/Berlin'}       | ${'2028-02-28T21:00Z'} | ${300}  | ${0}    | ${'2028-02-29T03:00'} | ${'2028-02-29T03:00'}
    ${'the year end'}      | ${'Europe/London'}       | ${'2027-12-31T19:30Z'} | ${300}  | ${-1}   | ${'2028-01-01T00:30'} | ${'2027-12-31T23:30'}
    ${'offset +0.5'}       | ${'Australia/Adelaide'}  | ${'2027-06-15T12:00Z'} | ${300}  | ${0.5}  | ${'2027-06-16T02:30'} | ${'2027-06-16T03:00'}
    ${'offset −0.5'}       | ${'America/St_Johns'}    | ${'2027-06-15T12:00Z'} | ${300}  | ${-0.5} | ${'2027-06-15T14:30'} | ${'2027-06-15T14:00'}
    ${'offset −12'}        | ${'Asia/Kathmandu'}      | ${'2027-06-15T12:00Z'} | ${300}  | ${-12}  | ${'2027-06-15T22:45'} | ${'2027-06-15T10:45'}
    ${'offset +14'}        | ${'America/New_York'}    | ${'2027-06-15T12:00Z'} | ${6000} | ${14}   | ${'2027-06-19T12:00'} | ${'2027-06-20T02:00'}
  `(
    'both clock readings are right for $scenario',
    ({ startZone, departure, minutes, offset, arriveStart, arriveDest }) => {
      const result = calculate({ startZone, departure, distance: minutes, tzOffsetHours: offset });

      expect(result).toMatchObject({ arriveStart, arriveDest });
    },
  );

  test("without a start zone the arrival is read on the device's clock", () => {
    const departure = new Date(2027, 5, 15, 8, 0).toISOString();

    expect(calculate({ departure, startZone: undefined }).arriveStart).toBe('2027-06-15T13:00');
  });
});

describe('fuel', () => {
  test.each([
    [300, 'mi', 30, 'mpg', 3.5, 35],
    [100, 'mi', 20, 'mpg', 3.199, 16],
    [1000, 'mi', 30, 'mpg', 3.25, 108.33],
    [300, 'km', 30, 'mpg', 3.5, 21.75],
    [300, 'mi', 12.5, 'kpl', 1.859, 71.8],
    [259, 'mi', 45, 'ukMpg', 1.459, 38.18],
    [400, 'mi', 45, 'ukMpg', 1.4, 56.57],
    [840, 'km', 8.5, 'l100km', 1.55, 110.67],
    [1000, 'km', 8, 'l100km', 1.7, 136],
    [300, 'mi', 30, 'mpg', 0, 0],
  ])(
    '%d %s at %d %s and a price of %d costs %d',
    (distance, distanceUnit, fuelEconomy, economyUnit, fuelPrice, fuelCost) => {
      expect(
        calculate({ distance, distanceUnit, fuelEconomy, economyUnit, fuelPrice }).fuelCost,
      ).toBe(fuelCost);
    },
  );

  test('an economy without a price gives the fuel used and no cost', () => {
    expect(calculate({ fuelEconomy: 12.5, economyUnit: 'kpl' })).toMatchObject({
      fuelUnits: 38.624256,
      fuelCost: null,
    });
  });

  test('a price without an economy gives no fuel figures', () => {
    expect(calculate({ fuelPrice: 3.5 })).toMatchObject({ fuelUnits: null, fuelCost: null });
  });

  test('a price per litre applies to an economy in MPG', () => {
    expect(calculate({ fuelEconomy: 30, fuelPrice: 1, priceUnit: 'perLitre' }).fuelCost).toBe(
      37.85,
    );
  });
});

describe('chart rows', () => {
  test.each([
    [60, 5, [40, 45, 50, 55, 60, 65, 70, 75, 80]],
    [10, 5, [5, 10, 15, 20, 25, 30]],
    [20.1, 5, [0.1, 5.1, 10.1, 15.1, 20.1, 25.1, 30.1, 35.1, 40.1]],
    [200, 50, [50, 100, 150, 200, 250, 300, 350, 400]],
  ])(
    'a base of %d with an increment of %d gives the speeds %j',
    (speed, chartIncrement, speeds) => {
      expect(calculate({ speed, chartIncrement }).chartRows.map((row) => row.speed)).toEqual(
        speeds,
      );
    },
  );

  test('a row rounds half a minute up, as the base does', () => {
    expect(calculate({ distance: 41, speed: 50 }).chartRows[2]).toMatchObject({
      speed: 40,
      totalMin: 62,
      deltaMin: 13,
    });
  });

  test('a row that takes more than a year is left out', () => {
    expect(calculate({ distance: 20000, speed: 20.001 }).chartRows[0].speed).toBe(5.001);
  });

  test('a faster row never takes longer', () => {
    const tenths = (max) => fc.integer({ min: 30, max: max * 10 }).map((value) => value / 10);
    const inputs = fc.record({
      distance: tenths(20000),
      speed: tenths(200),
      chartIncrement: fc.integer({ min: 1, max: 50 }),
    });

    fc.assert(
      fc.property(inputs, (input) => {
        const totals = calculate(input).chartRows.map((row) => row.totalMin);
        expect(totals).toEqual([...totals].sort((first, second) => second - first));
      }),
    );
  });
});

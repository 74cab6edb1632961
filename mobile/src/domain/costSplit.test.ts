import { US_LOCALE } from '@test/locales';
import fc from 'fast-check';

import { composeSplitMessage, splitCost, stepPersonCount } from './costSplit';

const toCents = (amount) => Math.round(amount * 100);
const createSplit = (overrides) =>
  splitCost({ fuelCost: '100', otherCosts: '', personCount: '2', ...overrides });

function assertForEverySplit(checkShares) {
  fc.assert(
    fc.property(
      fc.nat(2_000_000_000),
      fc.integer({ min: 2, max: 60 }),
      (totalCents, personCount) => {
        const { shares } = createSplit({
          fuelCost: (totalCents / 100).toFixed(2),
          personCount: String(personCount),
        });
        checkShares(shares, { totalCents, personCount });
      },
    ),
  );
}

test('the shares add up to the total to the cent', () => {
  assertForEverySplit((shares, { totalCents }) => {
    expect(shares.reduce((sum, share) => sum + toCents(share.amount) * share.personCount, 0)).toBe(
      totalCents,
    );
  });
});

test('every person has one share', () => {
  assertForEverySplit((shares, { personCount }) => {
    expect(shares.reduce((sum, share) => sum + share.personCount, 0)).toBe(personCount);
  });
});

test('no two shares differ by more than a cent', () => {
  assertForEverySplit((shares) => {
    expect(Math.abs(toCents(shares[0].amount) - toCents(shares.at(-1).amount))).toBeLessThanOrEqual(
      1,
    );
  });
});

test('the costs are added exactly and rounded once', () => {
  expect(createSplit({ fuelCost: '1.002', otherCosts: '.003' }).total).toBe(1.01);
});

test.each([
  { fuelCost: '' },
  { fuelCost: '.' },
  { fuelCost: '100000001' },
  { otherCosts: '100000001' },
  { personCount: '' },
  { personCount: '0' },
  { personCount: '1' },
  { personCount: '61' },
])('%j gives no split', (overrides) => {
  expect(createSplit(overrides)).toBeNull();
});

test.each([
  ['4', 'Our drive comes to $100.00. Each person pays $25.00.'],
  ['3', 'Our drive comes to $100.00. 2 people pay $33.33 and 1 person pays $33.34.'],
])('the message for %s people names every share', (personCount, expectedMessage) => {
  expect(composeSplitMessage(createSplit({ personCount }), US_LOCALE)).toBe(expectedMessage);
});

test.each([
  ['2', 1, 3],
  ['2', -1, null],
  ['60', 1, null],
  ['', 1, 2],
  ['99', -1, 60],
])('stepping "%s" people by %d gives %s', (text, direction, expectedCount) => {
  expect(stepPersonCount(text, direction)).toBe(expectedCount);
});

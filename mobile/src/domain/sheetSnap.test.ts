import { chooseSnap, getSnapHeights } from './sheetSnap';

const layout = { containerHeight: 750, headerHeight: 60, topInset: 100, restingFraction: 0.4 };

test('the sheet snaps to its header, its resting fraction and the top inset', () => {
  expect(getSnapHeights(layout)).toEqual({ collapsed: 60, resting: 300, expanded: 650 });
});

test('a header grown by large text is whole at rest', () => {
  expect(getSnapHeights({ ...layout, headerHeight: 380 }).resting).toBe(380);
});

test.each([
  [340, 0, 'resting'],
  [500, 0, 'expanded'],
  [340, 1500, 'expanded'],
  [270, -1000, 'collapsed'],
])('released at %d with velocity %d, the sheet is %s', (height, velocity, expected) => {
  expect(chooseSnap(getSnapHeights(layout), height, velocity)).toBe(expected);
});

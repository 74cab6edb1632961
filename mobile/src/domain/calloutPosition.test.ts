import fc from 'fast-check';

import { positionCallout } from './calloutPosition';

const callout = { width: 180, height: 48 };
const viewport = {
  size: { width: 320, height: 560 },
  insets: { top: 120, right: 60, bottom: 220, left: 0 },
};

test('the callout is centred above its anchor', () => {
  expect(positionCallout({ x: 150, y: 300 }, callout, viewport)).toEqual({ x: 60, y: 232 });
});

test('the callout moves below an anchor that is close to the pills', () => {
  expect(positionCallout({ x: 150, y: 130 }, callout, viewport).y).toBe(150);
});

test('beside a line that rises to the right, the callout is above and to the left', () => {
  expect(positionCallout({ x: 200, y: 250 }, callout, viewport, -1)).toEqual({ x: 20, y: 182 });
});

test('with no room to the left of that line, the callout is below and to the right', () => {
  expect(positionCallout({ x: 50, y: 250 }, callout, viewport, -1)).toEqual({ x: 50, y: 270 });
});

test('an anchor behind the sheet has no callout', () => {
  expect(positionCallout({ x: 150, y: 400 }, callout, viewport)).toBeNull();
});

test('the callout of a visible anchor stays inside the uncovered area', () => {
  const anchors = fc.record({
    x: fc.integer({ min: 0, max: 320 }),
    y: fc.integer({ min: 120, max: 340 }),
  });
  fc.assert(
    fc.property(anchors, (anchor) => {
      const { x, y } = positionCallout(anchor, callout, viewport);
      return x >= 0 && x + callout.width <= 260 && y >= 120 && y + callout.height <= 340;
    }),
  );
});

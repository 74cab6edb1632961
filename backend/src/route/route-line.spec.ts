import { encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';

import { toRouteLine } from './route-line';

// The middle point is 11 m off the straight line.
const BENT_SHAPE = encode(
  [
    [0, 0],
    [0.0001, 0.01],
    [0, 0.02],
  ],
  6,
);

it('keeps a small bend in a short route', () => {
  expect(toRouteLine(BENT_SHAPE, 2000)).toHaveLength(3);
});

it('drops a small bend in a long route', () => {
  expect(toRouteLine(BENT_SHAPE, 3_000_000)).toHaveLength(2);
});

it('keeps both ends of any line', () => {
  const degrees = fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(degrees, degrees), { minLength: 2 }),
      fc.nat(),
      (points, distanceMeters) => {
        const line = toRouteLine(encode(points, 6), distanceMeters).map(({ lat, lon }) => [
          lat,
          lon,
        ]);
        expect([line[0], line.at(-1)]).toEqual([points[0], points.at(-1)]);
      },
    ),
    { seed: 1 },
  );
});

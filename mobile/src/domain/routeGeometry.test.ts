import fc from 'fast-check';

import { createRouteLine, getCoordinateAt, matchToRoute, MAX_VERTEX_COUNT } from './routeGeometry';

const createPath = (length, getCoordinate) =>
  Array.from({ length }, (_, index) => getCoordinate(index));

const WINDING_PATH = createPath(50_000, (index) => ({
  lat: 38 + Math.sin(index / 4000) + Math.sin(index / 15) / 300,
  lon: -120 + index / 1200,
}));

/** Heads east in steps of up to 9 km, so it never crosses itself. */
const pathArbitrary = fc
  .tuple(
    fc.integer({ min: -60, max: 60 }),
    fc.constantFrom(-100, 0, 179.9),
    fc.array(fc.tuple(fc.integer({ min: -50, max: 50 }), fc.integer({ min: 5, max: 50 })), {
      minLength: 2,
      maxLength: 30,
    }),
  )
  .map(([lat, lon, steps]) =>
    steps.map(([latStep, lonStep]) => {
      lat += latStep / 1000;
      lon += lonStep / 1000;
      return { lat, lon: lon > 180 ? lon - 360 : lon };
    }),
  );

describe('createRouteLine', () => {
  const line = createRouteLine(WINDING_PATH);

  test('50,000 points are reduced to the vertex limit', () => {
    expect(line.length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
  });

  test('both ends are unchanged', () => {
    expect([line[0], line.at(-1)]).toEqual([
      { ...WINDING_PATH[0], position: 0 },
      { ...WINDING_PATH.at(-1), position: 1 },
    ]);
  });

  test('a line across a continent stays within 200 m of the road', () => {
    const offsets = WINDING_PATH.filter((_, index) => index % 997 === 0).map(
      (coordinate) => matchToRoute(line, coordinate).offsetMeters,
    );

    expect(Math.max(...offsets)).toBeLessThan(200);
  });

  test('a long zigzag does not overflow the stack', () => {
    const zigzag = createPath(12_000, (index) => ({ lat: (index % 2) / 5000, lon: index / 1000 }));

    expect(createRouteLine(zigzag).length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
  });

  test('positions follow ground distance, so a degree of longitude at 60° N counts half', () => {
    const [, corner] = createRouteLine([
      { lat: 59, lon: 10 },
      { lat: 60, lon: 10 },
      { lat: 60, lon: 11 },
    ]);

    expect(corner.position).toBeCloseTo(2 / 3, 2);
  });
});

test.each([1, 2])('a path of %i identical points has that point at every position', (length) => {
  const line = createRouteLine(createPath(length, () => ({ lat: 40, lon: -105 })));

  expect(getCoordinateAt(line, 0.5)).toEqual({
    lat: expect.closeTo(40, 6),
    lon: expect.closeTo(-105, 6),
  });
});

test('a route across 180° takes the short way', () => {
  const line = createRouteLine([
    { lat: -16.8, lon: 179.9 },
    { lat: -16.8, lon: -179.9 },
  ]);

  expect(getCoordinateAt(line, 0.75).lon).toBeCloseTo(-179.95, 6);
});

test('a coordinate beside the route reports its distance from it', () => {
  const line = createRouteLine([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
  ]);

  expect(matchToRoute(line, { lat: 0.1, lon: 0.25 })).toEqual({
    position: expect.closeTo(0.25, 6),
    offsetMeters: expect.closeTo(11_057, -1),
  });
});

test('the coordinate at a position matches back to that position', () => {
  fc.assert(
    fc.property(pathArbitrary, fc.double({ min: 0, max: 1, noNaN: true }), (path, position) => {
      const line = createRouteLine(path);

      expect(matchToRoute(line, getCoordinateAt(line, position)).position).toBeCloseTo(position, 4);
    }),
  );
});

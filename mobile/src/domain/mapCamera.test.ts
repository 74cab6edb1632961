import fc from 'fast-check';

import { centerCamera, fitCamera, getFocus, getScreenDistance, toScreenPoint } from './mapCamera';

const size = { width: 390, height: 760 };
const insets = { top: 140, right: 60, bottom: 300, left: 0 };
const DENVER = { lat: 39.74, lon: -104.98 };

test('a fitted route lies inside the uncovered area', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const offsets = fc.array(fc.record({ lat: degrees(15), lon: degrees(40) }), { minLength: 1 });
  fc.assert(
    fc.property(degrees(55), degrees(180), offsets, (originLat, originLon, routeOffsets) => {
      const route = routeOffsets.map(({ lat, lon }) => ({
        lat: originLat + lat,
        lon: ((originLon + lon + 540) % 360) - 180,
      }));
      const camera = fitCamera(route, { size, insets });
      return route
        .map((coordinate) => toScreenPoint(coordinate, camera, size))
        .every(({ x, y }) => x > 20 && x < 310 && y > 160 && y < 440);
    }),
  );
});

test('one coordinate is framed at street zoom in the middle of the uncovered area', () => {
  const camera = fitCamera([DENVER], { size, insets });
  expect(camera.zoom).toBe(15);
  expect(toScreenPoint(DENVER, camera, size)).toEqual({
    x: expect.closeTo(165),
    y: expect.closeTo(300),
  });
});

test('a route across 180° is framed the short way round', () => {
  const route = [
    { lat: -16.8, lon: 179.9 },
    { lat: -16.8, lon: -179.9 },
  ];
  const camera = fitCamera(route, { size, insets });
  expect(route.map((end) => Math.round(toScreenPoint(end, camera, size).x))).toEqual([32, 298]);
});

test('the focus of a centred camera is the coordinate that it was centred on', () => {
  expect(getFocus(centerCamera(DENVER, 7.5, insets), insets)).toEqual({
    lat: expect.closeTo(DENVER.lat, 6),
    lon: expect.closeTo(DENVER.lon, 6),
  });
});

test('screen distance is measured to a segment, not to its ends', () => {
  const equator = [
    { lat: 0, lon: 170 },
    { lat: 0, lon: -170 },
  ];
  expect(getScreenDistance({ lat: 1, lon: -179 }, equator, 4)).toBeCloseTo(4096 / 360, 1);
});

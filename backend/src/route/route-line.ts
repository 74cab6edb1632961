import { decode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '@thereby/contract';
import clamp from 'lodash/clamp';
import simplify from 'simplify-js';

import { METERS_PER_DEGREE } from '../common/geometry';

const VALHALLA_SHAPE_PRECISION = 6;
// The line may deviate by 1 m for each 100 km of the route, within these bounds.
const TOLERANCE_RATIO = 1 / 100_000;
const MIN_TOLERANCE_METERS = 2;
const MAX_TOLERANCE_METERS = 20;

/** Decodes a Valhalla shape and drops the points that a map would not show. The ends stay. */
export function toRouteLine(shape: string, distanceMeters: number): Coordinate[] {
  const points = decode(shape, VALHALLA_SHAPE_PRECISION).map(([y, x]) => ({ x, y }));
  const toleranceMeters = clamp(
    distanceMeters * TOLERANCE_RATIO,
    MIN_TOLERANCE_METERS,
    MAX_TOLERANCE_METERS,
  );
  return simplify(points, toleranceMeters / METERS_PER_DEGREE, true).map(({ x, y }) => ({
    lat: y,
    lon: x,
  }));
}

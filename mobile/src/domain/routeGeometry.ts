import type { Coordinate } from '@thereby/contract';
import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';

import { clamp, fromWorldPoint, type Point, toWorldPoint, wrapLongitude } from './mapCamera';

export const MAX_VERTEX_COUNT = 3000;

const EQUATOR_METERS = 40_075_017;
const RULER_RANGE_DEGREES = 0.01;
const MIN_TOLERANCE_METERS = 1;
/** The first tolerance tried, as a fraction of the line's length: 5 m for 1,000 km. */
const RELATIVE_TOLERANCE = 5e-6;
/** Douglas-Peucker is recursive and, on a zigzag, quadratic. Chunks bound its depth and time. */
const CHUNK_SIZE = 256;

/** `position` is the fraction of the route's distance that lies before the vertex, from 0 to 1. */
export interface RouteVertex extends Coordinate {
  position: number;
}

/** At least two vertices, from position 0 to position 1. */
export type RouteLine = RouteVertex[];

export interface RouteMatch {
  position: number;
  /** Straight-line distance from the coordinate to the route. */
  offsetMeters: number;
}

interface MeasuredPoint extends Point {
  coordinate: Coordinate;
  metersFromStart: number;
}

function toLonLat({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

function measurePath(path: readonly Coordinate[]): MeasuredPoint[] {
  let metersFromStart = 0;
  let unwrappedLon = 0;
  let rulerLat = 0;
  let ruler = new CheapRuler(rulerLat, 'meters');
  return path.map((coordinate, index) => {
    // A ruler is accurate only near the latitude that it was made for.
    if (Math.abs(coordinate.lat - rulerLat) > RULER_RANGE_DEGREES) {
      rulerLat = coordinate.lat;
      ruler = new CheapRuler(rulerLat, 'meters');
    }
    metersFromStart += ruler.distance(
      toLonLat(path[index - 1] ?? coordinate),
      toLonLat(coordinate),
    );
    unwrappedLon = wrapLongitude(coordinate.lon, unwrappedLon);
    const { x, y } = toWorldPoint({ lat: coordinate.lat, lon: unwrappedLon });
    return { x, y, coordinate, metersFromStart };
  });
}

/** Doubles `toleranceMeters` until at most `MAX_VERTEX_COUNT` points remain. */
function simplifyPoints(points: MeasuredPoint[], toleranceMeters: number): MeasuredPoint[] {
  const keptPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += CHUNK_SIZE) {
    const chunk = points.slice(index, index + CHUNK_SIZE + 1);
    // simplify-js returns the objects that it was given, but its types drop their other fields.
    const simplified = simplify(chunk, toleranceMeters / EQUATOR_METERS, true) as MeasuredPoint[];
    keptPoints.push(...simplified.slice(1));
  }
  return keptPoints.length > MAX_VERTEX_COUNT
    ? simplifyPoints(keptPoints, toleranceMeters * 2)
    : keptPoints;
}

/** Simplifies a non-empty `path`. Positions are measured first, so removed bends still count. */
export function createRouteLine(path: readonly Coordinate[]): RouteLine {
  const points = measurePath(path);
  const lengthMeters = points.at(-1)?.metersFromStart ?? 0;
  if (lengthMeters === 0) {
    return path.slice(0, 1).flatMap((start) => [0, 1].map((position) => ({ ...start, position })));
  }
  const toleranceMeters = Math.max(lengthMeters * RELATIVE_TOLERANCE, MIN_TOLERANCE_METERS);
  return simplifyPoints(points, toleranceMeters).map(({ coordinate, metersFromStart }) => ({
    ...coordinate,
    position: metersFromStart / lengthMeters,
  }));
}

/** A segment in Web Mercator, where the map draws it straight. */
function getSegment(
  line: RouteLine,
  index: number,
): { start: RouteVertex; positionSpan: number; origin: Point; vector: Point } {
  const [start, end] = line.slice(index, index + 2);
  if (!start || !end)
    throw new RangeError(`A line of ${line.length} vertices has no segment at index ${index}`);
  const origin = toWorldPoint(start);
  const { x, y } = toWorldPoint({ lat: end.lat, lon: wrapLongitude(end.lon, start.lon) });
  return {
    start,
    positionSpan: end.position - start.position,
    origin,
    vector: { x: x - origin.x, y: y - origin.y },
  };
}

/** A binary search, since it runs on every frame of a slide. */
function findSegmentIndex(line: RouteLine, position: number): number {
  let lowIndex = 0;
  let highIndex = line.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((line[middleIndex]?.position ?? 1) < position) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getCoordinateAt(line: RouteLine, position: number): Coordinate {
  const { start, positionSpan, origin, vector } = getSegment(
    line,
    findSegmentIndex(line, position),
  );
  const fraction = positionSpan === 0 ? 0 : (position - start.position) / positionSpan;
  return fromWorldPoint({ x: origin.x + vector.x * fraction, y: origin.y + vector.y * fraction });
}

/** The point of the route that is nearest to `coordinate`. */
export function matchToRoute(line: RouteLine, coordinate: Coordinate): RouteMatch {
  const ruler = new CheapRuler(coordinate.lat, 'meters');
  const { point, index } = ruler.pointOnLine(line.map(toLonLat), toLonLat(coordinate));
  const { start, positionSpan, origin, vector } = getSegment(line, index);
  const { x, y } = toWorldPoint({ lat: point[1], lon: wrapLongitude(point[0], start.lon) });
  const segmentLength = Math.hypot(vector.x, vector.y);
  const fraction = segmentLength === 0 ? 0 : Math.hypot(x - origin.x, y - origin.y) / segmentLength;
  return {
    position: clamp(start.position + positionSpan * fraction, 0, 1),
    offsetMeters: ruler.distance(point, toLonLat(coordinate)),
  };
}

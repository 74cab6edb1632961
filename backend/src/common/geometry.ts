import type { Coordinate } from '@thereby/contract';
import { distance } from 'geokdbush';

export const METERS_PER_DEGREE = 111_195;

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}

/** The box around a circle. It is cut off at the poles and at the antimeridian. */
export function getBoundingBox({ lat, lon }: Coordinate, radiusMeters: number): BoundingBox {
  const latSpan = radiusMeters / METERS_PER_DEGREE;
  const lonSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return {
    south: Math.max(lat - latSpan, -90),
    north: Math.min(lat + latSpan, 90),
    west: Math.max(lon - lonSpan, -180),
    east: Math.min(lon + lonSpan, 180),
  };
}

import * as v from 'valibot';

import { CATEGORIES } from './categories';

const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

const isLatitude = (value: unknown): boolean => typeof value === 'number' && Math.abs(value) <= 90;
const isLongitude = (value: unknown): boolean =>
  typeof value === 'number' && Math.abs(value) <= 180;

export const coordinateSchema = v.object({
  lat: v.custom<number>(isLatitude),
  lon: v.custom<number>(isLongitude),
});
export type Coordinate = v.InferOutput<typeof coordinateSchema>;

// Checked in place: `v.array(coordinateSchema)` would copy each of a long route's points.
const polylineSchema = v.custom<Coordinate[]>(
  (points) =>
    Array.isArray(points) &&
    points.length > 0 &&
    points.every(
      (point: Partial<Coordinate> | null) => isLatitude(point?.lat) && isLongitude(point?.lon),
    ),
);

/** Body of `GET /geocode?q=`. */
export const geocodeResponseSchema = v.object({
  ...coordinateSchema.entries,
  label: v.string(),
});
export type GeocodeResponse = v.InferOutput<typeof geocodeResponseSchema>;

/** Body of `GET /route?from=lat,lon&to=lat,lon`. */
export const routeResponseSchema = v.object({
  distanceMeters: nonNegativeSchema,
  durationSec: nonNegativeSchema,
  polyline: polylineSchema,
});
export type RouteResponse = v.InferOutput<typeof routeResponseSchema>;

export const placeSchema = v.object({
  id: v.string(),
  name: v.string(),
  category: v.picklist(CATEGORIES),
  ...coordinateSchema.entries,
  address: v.string(),
  phone: v.optional(v.string()),
  distanceM: nonNegativeSchema,
});
export type Place = v.InferOutput<typeof placeSchema>;

/** Body of `GET /nearby?lat=&lon=&category=&radius=&limit=`. */
export const nearbyResponseSchema = v.array(placeSchema);

/** Body of `GET /business?name=&lat=&lon=`. */
export const businessInfoSchema = v.object({
  id: v.string(),
  name: v.string(),
  address: v.string(),
  phone: v.optional(v.string()),
  rating: v.optional(v.pipe(nonNegativeSchema, v.maxValue(5))),
  reviewCount: v.optional(v.pipe(nonNegativeSchema, v.integer())),
  price: v.optional(v.string()),
  categories: v.array(v.string()),
  pageUrl: v.string(),
  photos: v.array(v.string()),
  /** OpenStreetMap `opening_hours` syntax. */
  openingHours: v.optional(v.string()),
  website: v.optional(v.string()),
});
export type BusinessInfo = v.InferOutput<typeof businessInfoSchema>;

import * as v from 'valibot';

import { CATEGORIES } from './categories';

const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const coordinateSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
export type Coordinate = v.InferOutput<typeof coordinateSchema>;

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
  polyline: v.pipe(v.array(coordinateSchema), v.minLength(1)),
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

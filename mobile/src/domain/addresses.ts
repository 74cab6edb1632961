import { type Coordinate, coordinateSchema } from '@thereby/contract';
import * as v from 'valibot';

export const savedAddressesSchema = v.object({
  start: v.string(),
  end: v.string(),
  startCoord: v.optional(coordinateSchema),
  endCoord: v.optional(coordinateSchema),
  /** The names of the matched places. Each defaults to the address as typed. */
  startLabel: v.optional(v.string()),
  endLabel: v.optional(v.string()),
  savedAt: v.string(),
});
export type SavedAddresses = v.InferOutput<typeof savedAddressesSchema>;

export type EndpointName = 'start' | 'end';

export interface NamedLocation {
  label: string;
  coordinate: Coordinate;
}

export function getSavedLocation(
  saved: SavedAddresses | null,
  name: EndpointName,
): NamedLocation | null {
  const coordinate = saved?.[`${name}Coord`];
  return coordinate ? { label: saved[`${name}Label`] ?? saved[name], coordinate } : null;
}

import { type Coordinate, coordinateSchema, MAX_SEARCH_TEXT_LENGTH } from '@thereby/contract';
import * as v from 'valibot';

import { createRangeError, createRequiredError, type FieldError } from './fieldRules';

export const ADDRESS_NOT_FOUND_MESSAGE = 'Address not found';
export const MY_LOCATION_LABEL = 'My location';
export const DROPPED_PIN_LABEL = 'Dropped pin';
export const EARLIER_LOCATION_LABEL = 'Earlier location';

const LOCATION_DESCRIPTIONS = new Map([
  [MY_LOCATION_LABEL, 'Your phone’s position'],
  [EARLIER_LOCATION_LABEL, 'Where you were when you last used your location'],
  [DROPPED_PIN_LABEL, 'Picked on the map'],
]);

export const ENDPOINT_NAMES = ['start', 'end'] as const;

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

export type EndpointName = (typeof ENDPOINT_NAMES)[number];

export interface NamedLocation {
  label: string;
  coordinate: Coordinate;
}

/** An address field. `location` is `null` until `text` has been geocoded. */
export interface AddressEntry {
  text: string;
  location: NamedLocation | null;
}
export type AddressEntries = Record<EndpointName, AddressEntry>;

export interface Endpoint extends AddressEntry {
  location: NamedLocation;
}
export type Endpoints = Record<EndpointName, Endpoint>;

/** An endpoint that needs no geocoding. */
export function createEndpoint(label: string, coordinate: Coordinate): Endpoint {
  return { text: label, location: { label, coordinate } };
}

/** `null` unless both entries have a location. */
export function toEndpoints({ start, end }: AddressEntries): Endpoints | null {
  if (!start.location || !end.location) return null;
  return { start: { ...start, location: start.location }, end: { ...end, location: end.location } };
}

export function hasSameCoordinates(entries: AddressEntries, endpoints: Endpoints): boolean {
  return ENDPOINT_NAMES.every((name) => {
    const coordinate = entries[name].location?.coordinate;
    const { lat, lon } = endpoints[name].location.coordinate;
    return coordinate?.lat === lat && coordinate.lon === lon;
  });
}

export function validateAddress(text: string): FieldError | undefined {
  const { length } = text.trim();
  if (length === 0) return createRequiredError('Enter a town or an address.');
  if (length > MAX_SEARCH_TEXT_LENGTH)
    return createRangeError(`An address can be up to ${MAX_SEARCH_TEXT_LENGTH} characters.`);
  return undefined;
}

/** The matched place's name, or where a location without one came from. */
export function describeLocation({ label }: NamedLocation): string {
  return LOCATION_DESCRIPTIONS.get(label) ?? label;
}

/** "My location" is renamed in storage, so that it cannot pass for the current position later. */
export function toSavedLabel(label: string): string {
  return label === MY_LOCATION_LABEL ? EARLIER_LOCATION_LABEL : label;
}

export function toSavedAddresses({ start, end }: Endpoints, savedAt: string): SavedAddresses {
  return {
    start: toSavedLabel(start.text),
    end: toSavedLabel(end.text),
    startCoord: start.location.coordinate,
    endCoord: end.location.coordinate,
    startLabel: toSavedLabel(start.location.label),
    endLabel: toSavedLabel(end.location.label),
    savedAt,
  };
}

export function getSavedLocation(
  saved: SavedAddresses | null,
  name: EndpointName,
): NamedLocation | null {
  const coordinate = saved?.[`${name}Coord`];
  return coordinate ? { label: saved[`${name}Label`] ?? saved[name], coordinate } : null;
}

export function toAddressEntries(saved: SavedAddresses | null): AddressEntries {
  return {
    start: { text: saved?.start ?? '', location: getSavedLocation(saved, 'start') },
    end: { text: saved?.end ?? '', location: getSavedLocation(saved, 'end') },
  };
}

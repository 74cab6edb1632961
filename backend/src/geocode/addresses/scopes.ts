import type { Coordinate } from '@thereby/contract';

import { type Entry, type Locality, MAX_ENTRIES_PER_LOOKUP } from './geocode.repository';
import { estimateTownRadiusMeters, filterEntriesInTown } from './town-membership';
import { getDistanceMeters } from '../../common/geometry';
import { isInRegion, type Town, type TownIndex } from '../towns/town-index';

// How far a rural address can be from its town or from the center of its postcode.
const RURAL_RADIUS_METERS = 20_000;
const POSTCODE_RADIUS_METERS = 2000;

/** The area in which a street or a place is sought. */
export interface Scope {
  center: Coordinate;
  /** Infinite when the query names neither a town nor a postcode. */
  radiusMeters: number;
  town?: Town;
  /** A match in a scope of lower rank wins, however exact the others are. */
  rank: number;
  filterEntries(entries: Entry[]): Entry[];
}

/** `towns` share a name, best first. GeoNames and the extract often both have the same one. */
export function createTownScopes(towns: Town[], townIndex: TownIndex): Scope[] {
  return towns.map((town) => ({
    town,
    rank: towns.findIndex((other) => getDistanceMeters(town, other) <= RURAL_RADIUS_METERS),
    center: town,
    radiusMeters: RURAL_RADIUS_METERS + 2 * estimateTownRadiusMeters(town),
    filterEntries: (entries) => filterEntriesInTown(entries, town, townIndex),
  }));
}

export function createPostcodeScope(postcode: Locality): Scope {
  const isInPostcode = (entry: Entry): boolean => {
    if (entry.postcodeKey === postcode.key) return true;
    // A street can run through many postcodes, but an address has only one.
    if (entry.houseNumber && entry.postcodeKey) return false;
    return getDistanceMeters(entry, postcode) <= POSTCODE_RADIUS_METERS;
  };
  return {
    rank: 0,
    center: postcode,
    radiusMeters: RURAL_RADIUS_METERS,
    filterEntries: (entries) => entries.filter(isInPostcode),
  };
}

export const WORLD_SCOPE: Scope = {
  rank: 0,
  center: { lat: 0, lon: 0 },
  radiusMeters: Infinity,
  filterEntries: (entries) => entries,
};

export function createRegionScope(regionKey: string, townIndex: TownIndex): Scope {
  return {
    ...WORLD_SCOPE,
    // "New York" is the city before it is the state.
    rank: 1,
    // A truncated list cannot show that a name is unique in the region.
    filterEntries: (entries) =>
      entries.length < MAX_ENTRIES_PER_LOOKUP
        ? entries.filter((entry) => isInRegion(townIndex.getLocalTown(entry), regionKey))
        : [],
  };
}

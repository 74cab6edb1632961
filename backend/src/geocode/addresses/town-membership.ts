import type { Entry } from './geocode.repository';
import { getDistanceMeters } from '../../common/geometry';
import { toSearchKey } from '../../common/search-key';
import type { Town, TownIndex } from '../towns/town-index';

// An entry belongs to a larger town whose center is this many times nearer.
const NEIGHBOR_DISTANCE_RATIO = 1.5;
// A city tag applies to untagged parts of its street up to this far away.
const CITY_TAG_RADIUS_METERS = 1500;
// In a city this large, addresses name its districts: Hollis is in New York.
const METROPOLIS_POPULATION = 1_000_000;

/** 2 km for a village, 9 km for 600,000 people and 30 km for 8 million. */
export function estimateTownRadiusMeters({ population }: Town): number {
  return 1500 + 10 * Math.sqrt(population);
}

/** Whether the entry's city tag or a boundary around it names `town`. */
export function isMappedInTown({ city, boundaryKeys }: Entry, town: Town): boolean {
  const entryKeys = city ? [toSearchKey(city), ...boundaryKeys] : boundaryKeys;
  return town.keys.some((key) => entryKeys.includes(key));
}

/** Goes by tags and boundaries where they exist, and else by the size and distance of towns. */
export function filterEntriesInTown(entries: Entry[], town: Town, townIndex: TownIndex): Entry[] {
  function hasNearerNeighbor(
    entry: Entry,
    distanceRatio: number,
    predicate: (neighbor: Town) => boolean,
  ): boolean {
    const radiusMeters = getDistanceMeters(entry, town) / distanceRatio;
    const isOtherTown = (neighbor: Town): boolean =>
      !neighbor.keys.some((key) => town.keys.includes(key));
    return (
      townIndex.findNearestTown(
        entry,
        radiusMeters,
        (neighbor) => isOtherTown(neighbor) && predicate(neighbor),
      ) !== undefined
    );
  }

  const unconfirmedEntries = entries.filter((entry) => !isMappedInTown(entry, town));
  const neighborEntries = unconfirmedEntries.filter(
    (entry) =>
      entry.city &&
      town.population < METROPOLIS_POPULATION &&
      hasNearerNeighbor(entry, 1, (neighbor) => isMappedInTown(entry, neighbor)),
  );

  function isLikelyInTown(entry: Entry): boolean {
    const isTaggedInNeighbor = neighborEntries.some(
      (other) =>
        other.nameKey === entry.nameKey &&
        getDistanceMeters(entry, other) <= CITY_TAG_RADIUS_METERS,
    );
    if (entry.isInOtherMunicipality || isTaggedInNeighbor) return false;

    const isRural = getDistanceMeters(entry, town) > estimateTownRadiusMeters(town);
    return isRural
      ? !hasNearerNeighbor(entry, 1, () => true)
      : !hasNearerNeighbor(
          entry,
          NEIGHBOR_DISTANCE_RATIO,
          (neighbor) => neighbor.population > town.population,
        );
  }

  return entries.filter((entry) => !unconfirmedEntries.includes(entry) || isLikelyInTown(entry));
}

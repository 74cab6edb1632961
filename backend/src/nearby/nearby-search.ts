import type { Category, Coordinate, Place } from '@thereby/contract';

export interface NearbyQuery extends Coordinate {
  category: Category;
  /** In meters. */
  radius: number;
  limit: number;
}

export abstract class NearbySearch {
  /** Resolves to the places within `query.radius`, nearest first. */
  abstract findPlaces(query: NearbyQuery): Promise<Place[]>;
}

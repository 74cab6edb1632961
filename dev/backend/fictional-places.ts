import type {
  BusinessDirectory,
  BusinessQuery,
} from '@thereby/backend/business/business-directory';
import { getBoundingBox, getDistanceMeters } from '@thereby/backend/common/geometry';
import type { NearbyQuery, NearbySearch } from '@thereby/backend/nearby/nearby-search';
import {
  type BusinessInfo,
  CATEGORIES,
  type Category,
  type Coordinate,
  type Place,
} from '@thereby/contract';
import kebabCase from 'lodash/kebabCase';
import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { CATEGORY_PROFILES, NAME_PREFIXES, STREET_NAMES } from './fictional-names';
import type { PhotoServer } from './photos/photo-server';
import { SeededRandom } from './seeded-random';

// Places belong to the cells of a fixed grid, so they keep their positions when the search moves.
const CELL_DEGREES = 0.02;
const BUSINESS_MATCH_METERS = 100;
const DETAIL_LEVELS = ['full', 'full', 'full', 'basic', 'none'] as const;

function generatePlace(
  category: Category,
  row: number,
  column: number,
  origin: Coordinate,
): Place | undefined {
  const id = `${category}_${row}_${column}`;
  const random = new SeededRandom(id);
  const { density, nameSuffixes } = CATEGORY_PROFILES[category];
  if (random.nextFraction() >= density) return undefined;

  const position = {
    lat: round((row + random.nextFraction()) * CELL_DEGREES, 6),
    lon: round((column + random.nextFraction()) * CELL_DEGREES, 6),
  };
  return {
    id,
    name: `${random.pickItem(NAME_PREFIXES)} ${random.pickItem(nameSuffixes)}`,
    category,
    ...position,
    address: `${random.nextInteger(1, 999)} ${random.pickItem(STREET_NAMES)}`,
    // 555-0100 to 555-0199 are reserved for fiction.
    phone: category === 'atm' ? undefined : `+1 202-555-0${random.nextInteger(100, 199)}`,
    distanceM: Math.round(getDistanceMeters(origin, position)),
  };
}

function listCellIndexes(minDegrees: number, maxDegrees: number): number[] {
  return range(Math.floor(minDegrees / CELL_DEGREES), Math.ceil(maxDegrees / CELL_DEGREES));
}

function generatePlaces(category: Category, origin: Coordinate, radiusMeters: number): Place[] {
  const { south, north, west, east } = getBoundingBox(origin, radiusMeters);
  const places = listCellIndexes(south, north).flatMap((row) =>
    listCellIndexes(west, east).flatMap(
      (column) => generatePlace(category, row, column, origin) ?? [],
    ),
  );
  return sortBy(places, 'distanceM').filter((place) => place.distanceM <= radiusMeters);
}

/** Generates the same made-up places around any point on every run. */
export class FictionalPlaces implements NearbySearch, BusinessDirectory {
  constructor(private readonly photoServer: PhotoServer) {}

  findPlaces(query: NearbyQuery): Promise<Place[]> {
    return Promise.resolve(
      generatePlaces(query.category, query, query.radius).slice(0, query.limit),
    );
  }

  findBusiness(query: BusinessQuery): Promise<BusinessInfo | undefined> {
    const places = CATEGORIES.flatMap((category) =>
      generatePlaces(category, query, BUSINESS_MATCH_METERS),
    );
    const place = places.find(({ name }) => name === query.name);
    return Promise.resolve(place && this.generateBusiness(place));
  }

  private generateBusiness({
    id,
    name,
    address,
    phone,
    category,
  }: Place): BusinessInfo | undefined {
    const random = new SeededRandom(`business ${id}`);
    const detailLevel = random.pickItem(DETAIL_LEVELS);
    if (detailLevel === 'none') return undefined;

    const { labels, openingHours } = CATEGORY_PROFILES[category];
    const slug = kebabCase(name);
    const pageUrl = `https://reviews.example.com/${slug}`;
    const business = { id, name, address, phone, categories: labels, pageUrl, photos: [] };
    if (detailLevel === 'basic') return business;

    return {
      ...business,
      rating: random.nextInteger(31, 50) / 10,
      reviewCount: random.nextInteger(3, 1400),
      price: '$'.repeat(random.nextInteger(1, 3)),
      photos: this.photoServer.getPhotoUrls(category, id),
      openingHours,
      website: `https://${slug}.example.com/`,
    };
  }
}

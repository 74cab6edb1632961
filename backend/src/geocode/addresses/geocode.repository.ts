import type { Coordinate } from '@thereby/contract';

import type { BoundingBox } from '../../common/geometry';
import type { Database } from '../../database/database';

export const MAX_ENTRIES_PER_LOOKUP = 30;
// Bounds the work of looking up "Main Street" with no town in a continent's data.
const MAX_SCANNED_ENTRIES = 1000;

/** A settlement, a neighborhood or the center of a postcode. */
export interface Locality extends Coordinate {
  key: string;
  /** For a postcode, the town that most of its addresses are in, if mapped. */
  name: string | null;
  postcode: string | null;
  /** For a postcode, its number of addresses. */
  population: number;
  regionCode: string | null;
}

/** A landmark is a place that has a Wikipedia article or a Wikidata item. */
export type EntryKind = 'address' | 'street' | 'landmark' | 'place';

export interface EntryLookup extends BoundingBox, Coordinate {
  kind: EntryKind;
  baseKey: string;
  nameKey: string;
  /** Empty unless `kind` is "address". */
  houseNumberKey: string;
}

export interface Entry extends Coordinate {
  lookupIndex: number;
  name: string;
  nameKey: string;
  houseNumber: string | null;
  postcodeKey: string | null;
  /** The `addr:city` tag. */
  city: string | null;
  municipality: string | null;
  /** Whether the entry is in a municipality that does not contain the lookup's position. */
  isInOtherMunicipality: boolean;
  /** Search keys of the town and district boundaries around the entry. */
  boundaryKeys: string[];
  regionCode: string | null;
}

const LOCALITIES_SQL = `
  SELECT key, name, postcode, population, lat, lon, region_code AS "regionCode"
  FROM thereby_map.localities
  WHERE key = ANY ($1)
  ORDER BY population DESC`;

const ENTRIES_SQL = `
  SELECT "lookupIndex", entry.*
  FROM json_to_recordset($1) AS lookup (
    "lookupIndex" int, kind text, "baseKey" text, "nameKey" text, "houseNumberKey" text,
    lat float8, lon float8, south float8, north float8, west float8, east float8
  )
  CROSS JOIN LATERAL (
    SELECT name, name_key AS "nameKey", house_number AS "houseNumber", lat, lon,
      postcode_key AS "postcodeKey", city, municipality,
      boundary_keys AS "boundaryKeys", region_code AS "regionCode",
      municipality_id IS NOT NULL AND municipality_id <> ALL (ARRAY(
        SELECT id FROM thereby_map.municipalities
        WHERE ST_Intersects(geom, ST_Point(lookup.lon, lookup.lat, 4326))
      )) AS "isInOtherMunicipality"
    FROM (
      SELECT * FROM thereby_map.entries
      WHERE base_key = "baseKey" AND kind = lookup.kind AND house_number_key = "houseNumberKey"
        AND lat BETWEEN south AND north AND lon BETWEEN west AND east
      LIMIT ${MAX_SCANNED_ENTRIES}
    ) AS scanned
    ORDER BY name_key <> lookup."nameKey",
      (lat - lookup.lat) ^ 2 + ((lon - lookup.lon) * cosd(lookup.lat)) ^ 2
    LIMIT ${MAX_ENTRIES_PER_LOOKUP}
  ) AS entry`;

export class GeocodeRepository {
  constructor(private readonly database: Database) {}

  /** Largest first. */
  findLocalities(keys: string[]): Promise<Locality[]> {
    return this.database.queryRows(LOCALITIES_SQL, [keys]);
  }

  /** For each lookup: exact names first, then nearest to its position first. */
  findEntries(lookups: EntryLookup[]): Promise<Entry[]> {
    const records = lookups.map((lookup, lookupIndex) => ({ ...lookup, lookupIndex }));
    return this.database.queryRows(ENTRIES_SQL, [JSON.stringify(records)]);
  }
}

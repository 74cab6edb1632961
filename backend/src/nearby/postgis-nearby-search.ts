import type { Place } from '@thereby/contract';

import type { NearbyQuery, NearbySearch } from './nearby-search';
import { formatPostalAddress, type PostalAddress } from '../common/address-format';
import type { Database } from '../database/database';
import type { TownIndex } from '../geocode/towns/town-index';

interface NearbyRow extends PostalAddress {
  id: string;
  name: string;
  phone: string | null;
  distanceM: number;
}

const NEARBY_SQL = `
  SELECT id, name, lat, lon, house_number AS "houseNumber", street, city, phone,
    geog <-> ST_Point($2, $1)::geography AS "distanceM"
  FROM thereby_map.places
  WHERE category = $3 AND ST_DWithin(geog, ST_Point($2, $1)::geography, $4, false)
  ORDER BY "distanceM"
  LIMIT $5`;

export class PostgisNearbySearch implements NearbySearch {
  constructor(
    private readonly database: Database,
    private readonly townIndex: TownIndex,
  ) {}

  async findPlaces({ lat, lon, category, radius, limit }: NearbyQuery): Promise<Place[]> {
    const rows = await this.database.queryRows<NearbyRow>(NEARBY_SQL, [
      lat,
      lon,
      category,
      radius,
      limit,
    ]);
    return rows.map((row) => ({
      id: row.id,
      name: row.name,
      category,
      lat: row.lat,
      lon: row.lon,
      address: formatPostalAddress(row, this.townIndex),
      phone: row.phone ?? undefined,
      distanceM: Math.round(row.distanceM),
    }));
  }
}

import type { BusinessInfo } from '@thereby/contract';

import type { BusinessDirectory, BusinessQuery } from './business-directory';
import { fillReviewUrlTemplate, toWebUrl } from './business-links';
import { formatPostalAddress, type PostalAddress } from '../common/address-format';
import { getBoundingBox } from '../common/geometry';
import { toSearchKey } from '../common/search-key';
import type { Database } from '../database/database';
import type { TownIndex } from '../geocode/towns/town-index';

const MATCH_RADIUS_METERS = 150;

interface BusinessRow extends PostalAddress {
  id: string;
  name: string;
  labels: string[];
  phone: string | null;
  website: string | null;
  openingHours: string | null;
  rating: number | null;
  reviewCount: number | null;
  price: string | null;
  photoUrls: (string | null)[] | null;
  reviewUrl: string | null;
}

// A name matches when it has every word of the query. Among partial matches, a restaurant yields
// to the museum or hotel that it is named after.
const BUSINESS_SQL = `
  SELECT id, name, labels, lat, lon, house_number AS "houseNumber", street, city, phone, website,
    opening_hours AS "openingHours", rating::float8, review_count AS "reviewCount", price,
    photo_urls AS "photoUrls", review_url AS "reviewUrl"
  FROM thereby_map.places
  LEFT JOIN public.business_reviews ON place_id = id
  WHERE lat BETWEEN $4 AND $5 AND lon BETWEEN $6 AND $7
    AND ST_DWithin(geog, ST_Point($2, $1)::geography, ${MATCH_RADIUS_METERS}, false)
    AND (name_key = $3 OR ($3 <> '' AND string_to_array(name_key, ' ') @> string_to_array($3, ' ')))
  ORDER BY
    CASE WHEN name_key = $3 THEN 0 WHEN category IN ('restaurant', 'meal_takeaway') THEN 2 ELSE 1 END,
    geog <-> ST_Point($2, $1)::geography
  LIMIT 1`;

export class PostgisBusinessDirectory implements BusinessDirectory {
  constructor(
    private readonly database: Database,
    private readonly townIndex: TownIndex,
    private readonly reviewUrlTemplate?: string,
  ) {}

  async findBusiness({ name, lat, lon }: BusinessQuery): Promise<BusinessInfo | undefined> {
    const { south, north, west, east } = getBoundingBox({ lat, lon }, MATCH_RADIUS_METERS);
    const values = [lat, lon, toSearchKey(name), south, north, west, east];
    const [row] = await this.database.queryRows<BusinessRow>(BUSINESS_SQL, values);
    if (!row) return undefined;

    const website = toWebUrl(row.website);
    const templateUrl =
      this.reviewUrlTemplate && fillReviewUrlTemplate(this.reviewUrlTemplate, row);
    return {
      id: row.id,
      name: row.name,
      address: formatPostalAddress(row, this.townIndex),
      phone: row.phone ?? undefined,
      rating: row.rating ?? undefined,
      reviewCount: row.reviewCount ?? undefined,
      price: row.price ?? undefined,
      categories: row.labels,
      pageUrl:
        toWebUrl(row.reviewUrl) ??
        templateUrl ??
        website ??
        `https://www.openstreetmap.org/${row.id}`,
      photos: row.photoUrls?.flatMap((url) => toWebUrl(url) ?? []) ?? [],
      openingHours: row.openingHours ?? undefined,
      website,
    };
  }
}

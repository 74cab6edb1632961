import type { Coordinate } from '@thereby/contract';

import type { Region } from '../geocode/towns/region';
import type { TownIndex } from '../geocode/towns/town-index';

// Countries that write the house number before the street.
const NUMBER_FIRST_COUNTRY_PATTERN = /^(US|CA|GB|IE|FR|LU|MC|AU|NZ|ZA|IN|SG|MY|PH|TH|VN)/;

export interface PostalAddress extends Coordinate {
  houseNumber: string | null;
  street: string | null;
  city: string | null;
}

export function formatStreetLine(
  street: string,
  houseNumber: string | null,
  region: Region,
): string {
  if (!houseNumber) return street;
  return NUMBER_FIRST_COUNTRY_PATTERN.test(region.code)
    ? `${houseNumber} ${street}`
    : `${street} ${houseNumber}`;
}

/** Joins the parts that are mapped. The result is empty when none is. */
export function formatPostalAddress(address: PostalAddress, townIndex: TownIndex): string {
  const { street, houseNumber, city } = address;
  const streetLine =
    street && formatStreetLine(street, houseNumber, townIndex.getLocalTown(address).region);
  return [streetLine, city].filter(Boolean).join(', ');
}

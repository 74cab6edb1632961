import { tokenizeText } from '@thereby/backend/common/search-key';
import type { Geocoder } from '@thereby/backend/geocode/geocoder';
import { toTownLocation, type TownIndex } from '@thereby/backend/geocode/towns/town-index';
import type { GeocodeResponse } from '@thereby/contract';

const STREET_ADDRESS_PATTERN = /^[^,]*\d[^,]*,/;

/** Knows towns only, so "12 Main St, Denver, CO 80202" resolves to Denver. */
export class TownGeocoder implements Geocoder {
  constructor(private readonly townIndex: TownIndex) {}

  findLocation(text: string): Promise<GeocodeResponse | undefined> {
    const [town] = [text, text.replace(STREET_ADDRESS_PATTERN, '')].flatMap((townText) =>
      this.townIndex.matchTowns(tokenizeText(townText).filter((token) => !/\d/.test(token))),
    );
    return Promise.resolve(town && toTownLocation(town));
  }
}

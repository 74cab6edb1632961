import type { GeocodeResponse } from '@thereby/contract';

export abstract class Geocoder {
  /** Resolves to `undefined` when `text` identifies no single location. */
  abstract findLocation(text: string): Promise<GeocodeResponse | undefined>;
}

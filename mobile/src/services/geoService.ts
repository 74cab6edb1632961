import type {
  BusinessInfo,
  Category,
  Coordinate,
  GeocodeResponse,
  Place,
  RouteResponse,
} from '@thereby/contract';

export const GEO_TIMEOUT_MS = 10_000;

/** Shown, with Retry, for every rejected call. */
export const OFFLINE_MESSAGE = 'No connection — enter distance manually';

/**
 * The backend's four calls. A 404 resolves to `null` or an empty list. Every other failure rejects:
 * no connection, a timeout, any other status, a malformed body or an aborted `signal`.
 */
export interface GeoService {
  geocodeAddress: (query: string, signal?: AbortSignal) => Promise<GeocodeResponse | null>;
  findRoute: (
    from: Coordinate,
    to: Coordinate,
    signal?: AbortSignal,
  ) => Promise<RouteResponse | null>;
  findNearby: (center: Coordinate, category: Category, signal?: AbortSignal) => Promise<Place[]>;
  findBusiness: (
    place: Pick<Place, 'name' | 'lat' | 'lon'>,
    signal?: AbortSignal,
  ) => Promise<BusinessInfo | null>;
}

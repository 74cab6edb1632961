import NetInfo from '@react-native-community/netinfo';
import {
  businessInfoSchema,
  type Coordinate,
  geocodeResponseSchema,
  MAX_NEARBY_RADIUS_METERS,
  MAX_NEARBY_RESULTS,
  nearbyResponseSchema,
  routeResponseSchema,
} from '@thereby/contract';
import * as v from 'valibot';

import { GEO_TIMEOUT_MS, type GeoService } from '@/services/geoService';

import { applyTimeout } from './timeout';

const NOT_FOUND_STATUS = 404;

async function fetchBody<T>(
  url: string,
  schema: v.GenericSchema<unknown, T>,
  signal: AbortSignal,
): Promise<T | null> {
  // `refresh` asks the system; `fetch` would return the last event, which may be stale.
  const { isConnected } = await NetInfo.refresh();
  if (isConnected === false) throw new Error('The device has no network connection');

  const response = await fetch(url, { signal });
  if (response.status === NOT_FOUND_STATUS) return null;
  if (!response.ok) throw new Error(`The backend returned status ${response.status}`);
  return v.parse(schema, await response.json());
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat},${lon}`;
}

export function createHttpGeoService(baseUrl: string): GeoService {
  // By default netinfo probes a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  async function sendRequest<T>(
    path: string,
    query: Record<string, string | number>,
    schema: v.GenericSchema<unknown, T>,
    signal: AbortSignal | undefined,
  ): Promise<T | null> {
    const parameters = new URLSearchParams(
      Object.entries(query).map(([key, value]) => [key, String(value)]),
    );
    const url = `${baseUrl.replace(/\/$/, '')}${path}?${parameters.toString()}`;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      return await applyTimeout(fetchBody(url, schema, controller.signal), GEO_TIMEOUT_MS);
    } catch (error) {
      abortRequest();
      throw error;
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    geocodeAddress: (query, signal) =>
      sendRequest('/geocode', { q: query }, geocodeResponseSchema, signal),
    findRoute: (from, to, signal) =>
      sendRequest(
        '/route',
        { from: formatCoordinate(from), to: formatCoordinate(to) },
        routeResponseSchema,
        signal,
      ),
    async findNearby({ lat, lon }, category, signal) {
      const query = {
        lat,
        lon,
        category,
        radius: MAX_NEARBY_RADIUS_METERS,
        limit: MAX_NEARBY_RESULTS,
      };
      return (await sendRequest('/nearby', query, nearbyResponseSchema, signal)) ?? [];
    },
    async findBusiness({ name, lat, lon }, signal) {
      const business = await sendRequest(
        '/business',
        { name, lat, lon },
        businessInfoSchema,
        signal,
      );
      // Loading a photo from another host would tell that host what the user is looking at.
      const isOnBackend = (url: string): boolean => url.startsWith(`${new URL(baseUrl).origin}/`);
      return business && { ...business, photos: business.photos.filter(isOnBackend) };
    },
  };
}

import type { RouteResponse } from '@thereby/contract';

import { type Endpoint, ENDPOINT_NAMES, type Endpoints, toSavedLabel } from './addresses';
import { createRouteLine, type RouteLine } from './routeGeometry';
import { findZoneAt } from './timeZones';
import type { TripDraft } from './tripDraft';
import type { TripRoute } from './tripRoute';

/** A route as the app holds it in memory. It is never stored. */
export interface RouteEstimate {
  endpoints: Endpoints;
  distanceMeters: number;
  durationSec: number;
  polyline: RouteLine;
  fetchedAt: string;
}

export function createRouteEstimate(
  endpoints: Endpoints,
  response: RouteResponse,
  fetchedAt: string,
): RouteEstimate {
  return { ...response, endpoints, polyline: createRouteLine(response.polyline), fetchedAt };
}

function toTripEndpoint({ location }: Endpoint): TripRoute['start'] {
  return { label: location.label, zone: findZoneAt(location.coordinate) };
}

export function toTripRoute({ endpoints, distanceMeters, durationSec }: RouteEstimate): TripRoute {
  return {
    start: toTripEndpoint(endpoints.start),
    end: toTripEndpoint(endpoints.end),
    distanceMeters,
    durationSec,
  };
}

/** Whether the trip took its distance from `route`, and none has been typed over it since. */
export function isRouteApplied({ route: applied, distance }: TripDraft, route: TripRoute): boolean {
  return (
    distance.unit === 'm' &&
    applied?.distanceMeters === route.distanceMeters &&
    ENDPOINT_NAMES.every(
      (name) =>
        applied[name].zone === route[name].zone &&
        toSavedLabel(applied[name].label) === toSavedLabel(route[name].label),
    )
  );
}

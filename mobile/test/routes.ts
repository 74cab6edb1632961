import { createEndpoint } from '@/domain/addresses';
import { createRouteEstimate } from '@/domain/route';

import { ROUTE_TOTALS, TOWNS } from './localGeoService';

export function createEndpoints(startTown = TOWNS.chicago, endTown = TOWNS.memphis) {
  const toEndpoint = ({ label, lat, lon }) => createEndpoint(label, { lat, lon });
  return { start: toEndpoint(startTown), end: toEndpoint(endTown) };
}

/** A straight route of 600 mi, by default within one time zone. */
export function createRoute(startTown = TOWNS.chicago, endTown = TOWNS.memphis, totals = {}) {
  const endpoints = createEndpoints(startTown, endTown);
  const polyline = [endpoints.start.location.coordinate, endpoints.end.location.coordinate];
  return createRouteEstimate(
    endpoints,
    { ...ROUTE_TOTALS, ...totals, polyline },
    '2027-06-15T13:00:00.000Z',
  );
}

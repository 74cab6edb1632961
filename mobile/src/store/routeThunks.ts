import type { Endpoints } from '@/domain/addresses';
import { createRouteEstimate, type RouteEstimate } from '@/domain/route';
import type { StopPlan } from '@/domain/stops';
import type { GeoService } from '@/services/geoService';

import type { AppThunk } from './appThunk';
import {
  routeEstimated,
  routeRequested,
  routeRestored,
  selectRouteRequestCount,
} from './routeSlice';
import { selectDraft, stopsChanged } from './tripSlice';

export class NoRouteError extends Error {}

async function fetchRoute(
  geo: GeoService,
  endpoints: Endpoints,
  signal: AbortSignal,
): Promise<RouteEstimate> {
  const { start, end } = endpoints;
  const response = await geo.findRoute(start.location.coordinate, end.location.coordinate, signal);
  if (!response) throw new NoRouteError('No route joins the start and end coordinates');
  return createRouteEstimate(endpoints, response, new Date().toISOString());
}

/** Replaces the route and the saved addresses. On a failure it rejects, and both stay. */
export function estimateRoute(endpoints: Endpoints, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(routeRequested());
    const requestNumber = selectRouteRequestCount(getState());
    const route = await fetchRoute(services.geo, endpoints, signal);
    const isLatest = requestNumber === selectRouteRequestCount(getState());
    if (isLatest && !signal.aborted) dispatch(routeEstimated(route));
  };
}

/** Fetches the saved addresses' line again after a restart. It never replaces a newer route. */
export function restoreRoute(endpoints: Endpoints, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(routeRestored(await fetchRoute(services.geo, endpoints, signal)));
  };
}

export function editStops(edit: (plan: StopPlan) => StopPlan): AppThunk {
  return (dispatch, getState) => {
    dispatch(stopsChanged(edit(selectDraft(getState()))));
  };
}

import type { Coordinate } from '@thereby/contract';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  type AddressEntries,
  createEndpoint,
  DROPPED_PIN_LABEL,
  type EndpointName,
  toEndpoints,
} from '@/domain/addresses';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { type RouteRequestStatus, useRouteRequest } from '@/hooks/useRouteRequest';
import { selectRoute, selectSavedEntries } from '@/store/routeSlice';
import { estimateRoute, restoreRoute } from '@/store/routeThunks';

interface RouteEndpoints {
  /** Where the two pins are: as edited while a request is pending or there is no route to return to. */
  entries: AddressEntries;
  status: RouteRequestStatus;
  moveEndpoint: (name: EndpointName, coordinate: Coordinate) => void;
  swapEndpoints: () => void;
  retry: () => void;
  dismissFailure: () => void;
}

/** Restores the saved route when the map opens, and routes again when an endpoint changes. */
export function useRouteEndpoints(): RouteEndpoints {
  const dispatch = useAppDispatch();
  const route = useAppSelector(selectRoute);
  const savedEntries = useAppSelector(selectSavedEntries);
  const request = useRouteRequest();
  const [editedEntries, setEditedEntries] = useState<AddressEntries | null>(null);
  const entries =
    route && request.status !== 'pending' ? route.endpoints : (editedEntries ?? savedEntries);

  function requestSavedRoute(): void {
    const endpoints = toEndpoints(savedEntries);
    if (endpoints) request.start((signal) => dispatch(restoreRoute(endpoints, signal)));
  }

  function requestEditedRoute(nextEntries: AddressEntries): void {
    setEditedEntries(nextEntries);
    const endpoints = toEndpoints(nextEntries);
    if (endpoints) request.start((signal) => dispatch(estimateRoute(endpoints, signal)));
  }

  // A route from Distance makes this pane's own request, or its failure, obsolete.
  const handleRouteChange = useEffectEvent(() => (route ? request.cancel() : requestSavedRoute()));
  useEffect(() => handleRouteChange(), [route]);

  return {
    entries,
    status: request.status,
    moveEndpoint: (name, coordinate) =>
      requestEditedRoute({ ...entries, [name]: createEndpoint(DROPPED_PIN_LABEL, coordinate) }),
    swapEndpoints: () => requestEditedRoute({ start: entries.end, end: entries.start }),
    retry: () => (editedEntries ? requestEditedRoute(editedEntries) : requestSavedRoute()),
    dismissFailure: request.cancel,
  };
}

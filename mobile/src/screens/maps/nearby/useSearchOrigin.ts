import { useIsFocused } from '@react-navigation/native';
import type { Coordinate, GeocodeResponse } from '@thereby/contract';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { MapVisibilityContext } from '@/components/map/InteractiveMap';
import { useAppSelector } from '@/hooks/useAppStore';
import { type LocationFix, useLocationFix } from '@/hooks/useLocationFix';
import { type Lookup, type LookupRequest, useLookup } from '@/hooks/useLookup';
import { MAX_POSITION_AGE_MS } from '@/services/location';
import { useServices } from '@/services/services';
import { selectNow } from '@/store/deviceSlice';
import { selectSavedStart } from '@/store/routeSlice';

/** The centre of the nearby search. */
export interface SearchOrigin {
  source: 'position' | 'savedStart' | 'address' | 'map' | 'route';
  coordinate: Coordinate;
  /** Completes "Within 5 km of …" and "2 km from …". */
  label: string;
}

export interface SearchOriginState {
  origin: SearchOrigin | null;
  locationFix: Pick<LocationFix, 'isLocating' | 'failure'>;
  addressLookup: Lookup<GeocodeResponse | null>;
  locateUser: () => void;
  searchAddress: (query: string) => void;
  cancelAddressSearch: () => void;
  searchArea: (center: Coordinate) => void;
}

/**
 * Starts from `routePoint` if given, else from the user's position, else from the saved start address.
 * The user's latest choice wins over any fix or address still on its way.
 */
export function useSearchOrigin(routePoint: Coordinate | undefined): SearchOriginState {
  const { geo } = useServices();
  const savedStart = useAppSelector(selectSavedStart);
  const [chosenOrigin, setChosenOrigin] = useState<SearchOrigin | null>(null);
  const [locatedAt, setLocatedAt] = useState(0);
  const [addressRequest, setAddressRequest] =
    useState<LookupRequest<GeocodeResponse | null> | null>(null);
  const addressLookup = useLookup(addressRequest);
  const locationFix = useLocationFix((coordinate) => {
    setLocatedAt(Date.now());
    setChosenOrigin({ source: 'position', coordinate, label: 'your location' });
  });

  function chooseOrigin(origin: SearchOrigin): void {
    locationFix.cancel();
    setAddressRequest(null);
    setChosenOrigin(origin);
  }

  function locateUser(): void {
    setAddressRequest(null);
    locationFix.request();
  }

  function searchAddress(query: string): void {
    if (locationFix.isLocating) locationFix.cancel();
    setAddressRequest(() => async (signal: AbortSignal) => {
      const match = await geo.geocodeAddress(query, signal);
      if (match && !signal.aborted) {
        const { label, ...coordinate } = match;
        chooseOrigin({ source: 'address', coordinate, label });
      }
      return match;
    });
  }

  const [previousRoutePoint, setPreviousRoutePoint] = useState<Coordinate>();
  if (routePoint !== previousRoutePoint) {
    setPreviousRoutePoint(routePoint);
    if (routePoint)
      chooseOrigin({ source: 'route', coordinate: routePoint, label: 'the point on your route' });
  }

  const requestFix = useEffectEvent(locationFix.request);
  const [startsFromPosition] = useState(!routePoint);
  useEffect(() => {
    if (startsFromPosition) requestFix();
  }, [startsFromPosition]);

  const isScreenFocused = useIsFocused();
  const isVisible = use(MapVisibilityContext) && isScreenFocused;
  const isPositionStale = useAppSelector(
    (state) =>
      chosenOrigin?.source === 'position' && selectNow(state) - locatedAt > MAX_POSITION_AGE_MS,
  );
  useEffect(() => {
    if (isVisible && isPositionStale) requestFix();
  }, [isVisible, isPositionStale]);

  function getOrigin(): SearchOrigin | null {
    if (chosenOrigin)
      return isPositionStale ? { ...chosenOrigin, label: 'your earlier location' } : chosenOrigin;
    if (!locationFix.failure || !savedStart) return null;
    return {
      source: 'savedStart',
      coordinate: savedStart.coordinate,
      label: `your start (${savedStart.label})`,
    };
  }

  return {
    origin: getOrigin(),
    locationFix,
    addressLookup,
    locateUser,
    searchAddress,
    cancelAddressSearch: () => setAddressRequest(null),
    searchArea: (coordinate) =>
      chooseOrigin({ source: 'map', coordinate, label: 'the marked point' }),
  };
}

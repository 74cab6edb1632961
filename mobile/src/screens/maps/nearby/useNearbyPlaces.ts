import type { Category, Coordinate, Place } from '@thereby/contract';
import { useMemo } from 'react';

import { type Lookup, useLookup } from '@/hooks/useLookup';
import { useServices } from '@/services/services';

/** The places of `category` around `center`, nearest first. Idle without a `center`. */
export function useNearbyPlaces(
  center: Coordinate | undefined,
  category: Category,
): Lookup<Place[]> {
  const { geo } = useServices();
  const request = useMemo(() => {
    if (!center) return null;
    return async (signal: AbortSignal) => {
      const places = await geo.findNearby(center, category, signal);
      return [...places].sort((a, b) => a.distanceM - b.distanceM);
    };
  }, [geo, center, category]);
  return useLookup(request);
}

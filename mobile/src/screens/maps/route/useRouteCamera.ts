import { type RefObject, useCallback, useEffect, useEffectEvent } from 'react';

import type { InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { type AddressEntries, ENDPOINT_NAMES } from '@/domain/addresses';
import { getCoordinateAt, type RouteLine } from '@/domain/routeGeometry';

import { useMarkerControls } from './markerContext';

interface RouteCamera {
  fitRoute: () => void;
  /** Moves the marker to `position`, and the camera too if that point is out of view. */
  showPosition: (position: number) => void;
}

/** Frames each new `line`, unless the user is panning when it arrives. */
export function useRouteCamera(
  mapRef: RefObject<InteractiveMapHandle | null>,
  entries: AddressEntries,
  line: RouteLine | undefined,
): RouteCamera {
  const setMarkerPosition = useMarkerControls().setPosition;

  function fitRoute(): void {
    const pinCoordinates = ENDPOINT_NAMES.flatMap(
      (name) => entries[name].location?.coordinate ?? [],
    );
    mapRef.current?.fitCoordinates([
      ...pinCoordinates.slice(0, 1),
      ...(line ?? []),
      ...pinCoordinates.slice(1),
    ]);
  }

  const handleLineChange = useEffectEvent(() => {
    setMarkerPosition(null);
    if (!mapRef.current?.isPanning()) fitRoute();
  });
  useEffect(() => handleLineChange(), [line]);

  const showPosition = useCallback(
    (position: number) => {
      setMarkerPosition(position);
      if (line) mapRef.current?.revealCoordinate(getCoordinateAt(line, position));
    },
    [line, mapRef, setMarkerPosition],
  );

  return { fitRoute, showPosition };
}

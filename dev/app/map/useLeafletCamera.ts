import type { Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { wrapLongitude } from '@/domain/mapCamera';
import type { MapViewProps } from '@/services/mapView';

import { toCoordinate } from './toCoordinate';

const ANIMATION_DURATION_SECONDS = 0.3;

/** Implements the camera half of `MapViewProps`. Returns the centre's unwrapped longitude. */
export function useLeafletCamera(
  map: LeafletMap,
  { ref, size, onReady, onCameraMoveStart, onCameraSettled }: MapViewProps,
): number {
  const [centerLon, setCenterLon] = useState(() => map.getCenter().lng);
  // Leaflet fires `movestart` synchronously inside `flyTo`.
  const isInsideMoveCamera = useRef(false);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, { isAnimated }) => {
      isInsideMoveCamera.current = true;
      map.flyTo([center.lat, wrapLongitude(center.lon, map.getCenter().lng)], zoom, {
        animate: isAnimated,
        duration: ANIMATION_DURATION_SECONDS,
      });
      isInsideMoveCamera.current = false;
    },
  }));

  const handleReady = useEffectEvent(onReady);
  const handleMoveStart = useEffectEvent(() =>
    onCameraMoveStart({ isGesture: !isInsideMoveCamera.current }),
  );
  const handleMoveEnd = useEffectEvent(() => {
    setCenterLon(map.getCenter().lng);
    onCameraSettled({ center: toCoordinate(map.getCenter()), zoom: map.getZoom() });
  });

  useLayoutEffect(() => void map.invalidateSize(), [map, size.width, size.height]);

  useEffect(() => {
    const listeners = { movestart: () => handleMoveStart(), moveend: () => handleMoveEnd() };
    map.on(listeners);
    handleReady();
    return () => void map.off(listeners);
  }, [map]);

  return centerLon;
}

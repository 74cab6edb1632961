import type { Coordinate } from '@thereby/contract';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  centerCamera,
  fitCamera,
  getFocus,
  getUncoveredSize,
  isPointVisible,
  type MapCamera,
  toScreenPoint,
  type Viewport,
} from '@/domain/mapCamera';
import type { MapViewHandle, MapViewProps } from '@/services/mapView';
import { useReducedMotion } from '@/theme';

const WORLD_CAMERA: MapCamera = { center: { lat: -10, lon: -50 }, zoom: 2 };
/** Below this uncovered height a raised sheet hides the map, so reframing is pointless. */
const MIN_REFRAME_HEIGHT = 120;

/**
 * `fitCoordinates` and `centerOn` may be called before the map is ready or measured. The request
 * is applied again whenever the viewport changes, until the user pans or zooms.
 */
export interface MapCameraControls {
  fitCoordinates: (coordinates: readonly Coordinate[]) => void;
  /** Keeps the current zoom unless `zoom` is given. */
  centerOn: (coordinate: Coordinate, zoom?: number) => void;
  /** Centres on `coordinate` only if it is out of view. */
  revealCoordinate: (coordinate: Coordinate) => void;
  zoomBy: (zoomDelta: number) => void;
  /** True from the start of the user's pan or pinch until the camera settles. */
  isPanning: () => boolean;
}

interface Framing {
  getCamera: (viewport: Viewport) => MapCamera;
}

interface MapCameraState {
  /** The most recent settled or requested camera. */
  camera: MapCamera;
  isSettled: boolean;
  controls: MapCameraControls;
  handlers: Pick<MapViewProps, 'onReady' | 'onCameraMoveStart' | 'onCameraSettled'>;
}

export function useMapCamera(
  mapViewRef: RefObject<MapViewHandle | null>,
  viewport: Viewport,
  isMounted: boolean,
): MapCameraState {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(WORLD_CAMERA);
  const [isSettled, setIsSettled] = useState(false);
  const [framing, setFraming] = useState<Framing | null>(null);
  const appliedFraming = useRef<Framing | null>(null);
  const isReady = useRef(false);
  const isPanning = useRef(false);

  function moveCamera(target: MapCamera, isAnimated: boolean): void {
    isPanning.current = false;
    setCamera(target);
    setIsSettled(false);
    if (!isReady.current) return;
    mapViewRef.current?.moveCamera(target, { isAnimated: isAnimated && !isMotionReduced });
  }

  function revealCoordinate(coordinate: Coordinate): void {
    const isVisible = (candidate: MapCamera, current: Viewport): boolean =>
      isPointVisible(toScreenPoint(coordinate, candidate, current.size), current);
    if (isVisible(camera, viewport)) return;
    // The sheet may be on its way down, after which the present framing may be enough.
    setFraming({
      getCamera: (current) => {
        const framed = framing?.getCamera(current) ?? camera;
        return isVisible(framed, current)
          ? framed
          : centerCamera(coordinate, framed.zoom, current.insets);
      },
    });
  }

  const applyFraming = useEffectEvent(() => {
    if (!framing || !isMounted) return;
    const isCovered = getUncoveredSize(viewport).height < MIN_REFRAME_HEIGHT;
    if (isCovered && framing === appliedFraming.current) return;
    moveCamera(framing.getCamera(viewport), appliedFraming.current !== null);
    appliedFraming.current = framing;
  });

  useEffect(() => {
    if (!isMounted) isReady.current = false;
  }, [isMounted]);

  const { width, height } = viewport.size;
  const { top, right, bottom, left } = viewport.insets;
  useEffect(() => applyFraming(), [framing, isMounted, width, height, top, right, bottom, left]);

  return {
    camera,
    isSettled,
    controls: {
      fitCoordinates: (coordinates) => {
        if (coordinates.length === 0) return;
        setFraming({ getCamera: (current) => fitCamera(coordinates, current) });
      },
      centerOn: (coordinate, zoom = camera.zoom) =>
        setFraming({ getCamera: ({ insets }) => centerCamera(coordinate, zoom, insets) }),
      revealCoordinate,
      zoomBy: (zoomDelta) => {
        const { insets } = viewport;
        setFraming(null);
        moveCamera(centerCamera(getFocus(camera, insets), camera.zoom + zoomDelta, insets), true);
      },
      isPanning: () => isPanning.current,
    },
    handlers: {
      onReady: () => {
        isReady.current = true;
        moveCamera(framing?.getCamera(viewport) ?? camera, false);
      },
      onCameraMoveStart: ({ isGesture }) => {
        setIsSettled(false);
        if (!isGesture) return;
        isPanning.current = true;
        setFraming(null);
      },
      onCameraSettled: (settledCamera) => {
        isPanning.current = false;
        setCamera(settledCamera);
        setIsSettled(true);
      },
    },
  };
}

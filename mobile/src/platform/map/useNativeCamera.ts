import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
import type { default as MapView, MapViewProps as LibraryProps, Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  clamp,
  getLongitudeSpan,
  getZoomForLongitudeSpan,
  type MapCamera,
  wrapLongitude,
} from '@/domain/mapCamera';
import type { MapViewProps } from '@/services/mapView';

import { fromLatLng, toLatLng } from './latLng';

const ANIMATION_DURATION_MS = 300;
/** Apple Maps picks its own duration, and reports no completion when it skips the animation. */
const SETTLE_TIMEOUT_MS = 700;
const MIN_UNPADDED_HEIGHT = 120;
/** Not zero, which iOS replaces with the current span. */
const NEGLIGIBLE_LATITUDE_DELTA = 1e-6;

type CameraProps = Pick<
  LibraryProps,
  'initialRegion' | 'mapPadding' | 'onTouchStart' | 'onRegionChangeStart' | 'onRegionChangeComplete'
>;

/**
 * A region without height is fitted by its width, which gives both providers the same centre and
 * zoom. `fitToCoordinates` would ignore padding for one coordinate, and `zoom` is Google's only.
 */
function toRegion({ center, zoom }: MapCamera, width: number): Region {
  return {
    ...toLatLng(center),
    latitudeDelta: NEGLIGIBLE_LATITUDE_DELTA,
    longitudeDelta: Math.min(getLongitudeSpan(width, zoom), 359),
  };
}

/** Implements the camera half of `MapViewProps`, and returns the library props that it needs. */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  { ref, size, initialCamera, bottomInset, onCameraMoveStart, onCameraSettled }: MapViewProps,
): CameraProps {
  const safeArea = useSafeAreaInsets();
  const [initialRegion] = useState(() => toRegion(initialCamera, size.width));
  const [settledInset, setSettledInset] = useState(0);
  const [moveCount, setMoveCount] = useState(0);
  // Apple Maps never sets `isGesture`, so a move that follows a touch counts as one.
  const wasTouched = useRef(false);
  const isGestureActive = useRef(false);
  const cameraRevision = useRef(0);

  /** A reported region depends on the provider and its padding; the projection does not. */
  async function reportCamera(): Promise<void> {
    const map = mapRef.current;
    if (!map) return;
    const revision = cameraRevision.current;
    const sampleWidth = size.width / 4;
    const [center, east] = await Promise.allSettled([
      map.coordinateForPoint({ x: size.width / 2, y: size.height / 2 }),
      map.coordinateForPoint({ x: size.width / 2 + sampleWidth, y: size.height / 2 }),
    ]);
    // A detached map rejects. It fires `onMapReady` when it returns, and is measured then.
    if (center.status === 'rejected' || east.status === 'rejected') return;
    if (revision !== cameraRevision.current) return;
    const longitudeSpan = wrapLongitude(east.value.longitude - center.value.longitude);
    if (longitudeSpan > 0) {
      onCameraSettled({
        center: fromLatLng(center.value),
        zoom: getZoomForLongitudeSpan(sampleWidth, longitudeSpan),
      });
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, { isAnimated }) => {
      wasTouched.current = false;
      isGestureActive.current = false;
      cameraRevision.current += 1;
      setMoveCount((count) => count + 1);
      mapRef.current?.animateToRegion(
        toRegion(camera, size.width),
        isAnimated ? ANIMATION_DURATION_MS : 0,
      );
    },
  }));

  // Android drops padding set during `onMapReady`, and a padding change cancels its animation.
  const handleSettleTimeout = useEffectEvent(() => {
    if (isGestureActive.current) return;
    if (bottomInset !== settledInset) wasTouched.current = false;
    setSettledInset(bottomInset);
    void reportCamera();
  });
  useEffect(() => {
    if (moveCount === 0) return;
    const timeout = setTimeout(handleSettleTimeout, SETTLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [moveCount, bottomInset]);

  // Padding lifts the provider's logo above the sheet. Mirroring it at the top keeps the camera's
  // centre at the view's centre. iOS adds the status bar to a full-screen map's top padding.
  const implicitTopPadding = Platform.OS === 'ios' && bottomInset > 0 ? safeArea.top : 0;
  const padding = clamp(settledInset, implicitTopPadding, (size.height - MIN_UNPADDED_HEIGHT) / 2);

  return {
    initialRegion,
    mapPadding: { top: padding - implicitTopPadding, right: 0, bottom: padding, left: 0 },
    onTouchStart: () => {
      wasTouched.current = true;
    },
    onRegionChangeStart: (_region, details) => {
      cameraRevision.current += 1;
      isGestureActive.current =
        Platform.OS === 'ios' ? wasTouched.current : details.isGesture === true;
      onCameraMoveStart({ isGesture: isGestureActive.current });
    },
    onRegionChangeComplete: () => {
      isGestureActive.current = false;
      void reportCamera();
    },
  };
}

import type { Coordinate } from '@thereby/contract';
import {
  createContext,
  type ReactElement,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { getLineSlope } from '@/domain/calloutPosition';
import { getFocus, getScreenDistance, type Insets, toScreenPoint } from '@/domain/mapCamera';
import type { MapPin, MapViewComponent, MapViewHandle } from '@/services/mapView';

import { MapCallout } from './MapCallout';
import { type MapCameraControls, useMapCamera } from './useMapCamera';

const NO_LINE: readonly Coordinate[] = [];
const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
const MARKER_PIN_ID = 'interactive-map-marker';
const LINE_HIT_DISTANCE = 22;
const PIN_HIT_DISTANCE = 22;

/** Under `false` the native map is released. It returns with the camera that it had. */
export const MapVisibilityContext = createContext(true);

export type InteractiveMapHandle = MapCameraControls;

/** A point with a two-line callout. It may move on every frame. */
export interface MapMarker {
  coordinate: Coordinate;
  title: string;
  detail: string;
}

interface InteractiveMapProps {
  ref?: Ref<InteractiveMapHandle>;
  MapView: MapViewComponent;
  /** Edges covered by pills, buttons and the sheet. Framing and the callout stay clear of them. */
  insets: Partial<Insets>;
  /** Keep its identity stable: a new array redraws the line. */
  line?: readonly Coordinate[];
  pins: readonly MapPin[];
  marker?: MapMarker;
  /** A press on neither a pin nor the line. */
  onPress?: (coordinate: Coordinate) => void;
  /** Receives the pressed coordinate, which is near the line but not snapped to it. */
  onLinePress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onPinPress?: (pinId: string) => void;
  /** The pin returns to its `coordinate` unless `pins` changes. */
  onPinDragEnd?: (pinId: string, coordinate: Coordinate) => void;
  onPanStart?: () => void;
  /** The camera settled after a pan or pinch, with `focus` central in the uncovered area. */
  onPanEnd?: (focus: Coordinate) => void;
}

/** Fills its parent with `MapView`, and adds framing, hit testing and the marker's callout. */
export function InteractiveMap({
  ref,
  MapView,
  insets,
  line = NO_LINE,
  pins,
  marker,
  onPress,
  onLinePress,
  onLongPress,
  onPinPress,
  onPinDragEnd,
  onPanStart,
  onPanEnd,
}: InteractiveMapProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isMounted = use(MapVisibilityContext) && size.height > 0;
  const viewport = { size, insets: { ...NO_INSETS, ...insets } };
  const mapViewRef = useRef<MapViewHandle>(null);
  const { camera, isSettled, controls, handlers } = useMapCamera(mapViewRef, viewport, isMounted);
  useImperativeHandle(ref, () => controls);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout, which must not disturb the camera.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function findPinsAt(coordinate: Coordinate): MapPin[] {
    return pins.filter(
      (pin) => getScreenDistance(coordinate, [pin.coordinate], camera.zoom) < PIN_HIT_DISTANCE,
    );
  }

  function handlePress(coordinate: Coordinate): void {
    if (findPinsAt(coordinate).length > 0) return;
    const isOnLine = getScreenDistance(coordinate, line, camera.zoom) < LINE_HIT_DISTANCE;
    (isOnLine ? onLinePress : onPress)?.(coordinate);
  }

  function handleLongPress(coordinate: Coordinate): void {
    // On both phones a long press on a draggable pin starts its drag.
    if (!findPinsAt(coordinate).some((pin) => pin.isDraggable)) onLongPress?.(coordinate);
  }

  return (
    <View style={styles.map} onLayout={handleLayout} testID="map">
      {isMounted && (
        <MapView
          ref={mapViewRef}
          size={size}
          initialCamera={camera}
          bottomInset={viewport.insets.bottom}
          line={line}
          pins={marker ? [toMarkerPin(marker), ...pins] : pins}
          onReady={handlers.onReady}
          onPress={handlePress}
          onLongPress={handleLongPress}
          onPinPress={(pinId) => pinId !== MARKER_PIN_ID && onPinPress?.(pinId)}
          onPinDragEnd={(pinId, coordinate) => onPinDragEnd?.(pinId, coordinate)}
          onCameraMoveStart={(cause) => {
            handlers.onCameraMoveStart(cause);
            if (cause.isGesture) onPanStart?.();
          }}
          onCameraSettled={(settledCamera) => {
            if (controls.isPanning()) onPanEnd?.(getFocus(settledCamera, viewport.insets));
            handlers.onCameraSettled(settledCamera);
          }}
        />
      )}
      {marker && isSettled && (
        <MapCallout
          anchor={toScreenPoint(marker.coordinate, camera, size)}
          viewport={viewport}
          lineSlope={getLineSlope(line)}
          title={marker.title}
          detail={marker.detail}
        />
      )}
    </View>
  );
}

function toMarkerPin({ coordinate, title }: MapMarker): MapPin {
  return { id: MARKER_PIN_ID, coordinate, icon: { kind: 'marker' }, accessibilityLabel: title };
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

import { type ReactElement, useRef } from 'react';
import { type MapMarker, Marker, type MarkerDragStartEndEvent } from 'react-native-maps';

import type { MapPin, MapViewProps } from '@/services/mapView';

import { fromLatLng, toLatLng } from './latLng';
import { PIN_IMAGES } from './pinImages.generated';
import { getPinImageName } from './pinImageSpec';

/** For Google Maps. Apple Maps centres an image by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A transparent marker still takes presses, so an unused one waits in Antarctica. */
const UNUSED_COORDINATE = { latitude: -85, longitude: 0 };

interface NativePinProps extends Pick<MapViewProps, 'onPinPress' | 'onPinDragEnd'> {
  /** Undefined for an unused marker of the pool. */
  pin: MapPin | undefined;
  zIndex: number;
}

/** An image marker: custom view markers clip or vanish on Android's new architecture. */
export function NativePin({ pin, zIndex, onPinPress, onPinDragEnd }: NativePinProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);

  function handleDragEnd({ nativeEvent }: MarkerDragStartEndEvent): void {
    if (!pin) return;
    // A dropped marker ignores an unchanged `coordinate` prop.
    markerRef.current?.setCoordinates(toLatLng(pin.coordinate));
    onPinDragEnd(pin.id, fromLatLng(nativeEvent.coordinate));
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={pin ? toLatLng(pin.coordinate) : UNUSED_COORDINATE}
      image={PIN_IMAGES[getPinImageName(pin?.icon ?? { kind: 'marker' })]}
      anchor={CENTER_ANCHOR}
      opacity={pin ? 1 : 0}
      zIndex={zIndex}
      draggable={pin?.isDraggable ?? false}
      tracksViewChanges={false}
      accessibilityLabel={pin?.accessibilityLabel}
      stopPropagation
      onPress={() => pin && onPinPress(pin.id)}
      onDragEnd={handleDragEnd}
    />
  );
}

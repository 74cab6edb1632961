import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { MapViewProps } from '@/services/mapView';

import { fromLatLng } from './latLng';
import { NativeLine } from './NativeLine';
import { NativePin } from './NativePin';
import { useNativeCamera } from './useNativeCamera';

/**
 * Apple Maps on iOS and Google Maps on Android. Both follow the system's light or dark appearance
 * by default; an explicit `userInterfaceStyle` would be read only once on Android.
 */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { line, pins, onReady, onPress, onLongPress, onPinPress, onPinDragEnd } = props;
  const mapRef = useRef<MapView>(null);
  const cameraProps = useNativeCamera(mapRef, props);

  // Android leaves stale markers when a child is inserted before another, or removed while the
  // screen is hidden. So children are only appended: the line is always mounted, markers are pooled.
  const [markerCount, setMarkerCount] = useState(pins.length);
  if (pins.length > markerCount) setMarkerCount(pins.length);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      {...cameraProps}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={onReady}
      onPress={({ nativeEvent }) => onPress(fromLatLng(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress(fromLatLng(nativeEvent.coordinate))}
    >
      <NativeLine line={line} />
      {Array.from({ length: markerCount }, (_, index) => (
        <NativePin
          key={index}
          pin={pins[index]}
          zIndex={index}
          onPinPress={onPinPress}
          onPinDragEnd={onPinDragEnd}
        />
      ))}
    </MapView>
  );
}

import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Exposes the map view's props as `getByTestId('map-view').props`. Camera moves settle at once. */
export function TestMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => props.onCameraSettled(camera) }));
  return <View testID="map-view" {...props} />;
}

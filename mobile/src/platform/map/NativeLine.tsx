import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapViewProps } from '@/services/mapView';
import { useTheme } from '@/theme';

import { toLatLng } from './latLng';
import { LINE_STROKES } from './lineStrokes';

/** Memoised, so that a moving pin does not send the line to the native side on every frame. */
export const NativeLine = memo(function NativeLine({
  line,
}: Pick<MapViewProps, 'line'>): ReactElement[] {
  const { colors } = useTheme();
  const coordinates = line.map(toLatLng);
  return LINE_STROKES.map(({ colorName, width }, index) => (
    <Polyline
      key={colorName}
      coordinates={coordinates}
      strokeColor={colors[colorName]}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={index}
    />
  ));
});

import { Asset } from 'expo-asset';
import { icon, type Map as LeafletMap, marker as createMarker } from 'leaflet';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { wrapLongitude } from '@/domain/mapCamera';
import { PIN_IMAGES } from '@/platform/map/pinImages.generated';
import { getPinImageName, getPinImageSize } from '@/platform/map/pinImageSpec';
import type { MapPin, MapViewProps } from '@/services/mapView';

import { toCoordinate } from './toCoordinate';

/** Leaflet adds a marker's y position to its z-index, so the step exceeds any view's height. */
const Z_INDEX_STEP = 10_000;

interface LeafletPinProps extends Pick<MapViewProps, 'onPinPress' | 'onPinDragEnd'> {
  map: LeafletMap;
  pin: MapPin;
  index: number;
  /** Selects the copy of the world that the pin is drawn on. */
  referenceLon: number;
}

export function LeafletPin({
  map,
  pin,
  index,
  referenceLon,
  onPinPress,
  onPinDragEnd,
}: LeafletPinProps): null {
  const { accessibilityLabel, isDraggable = false } = pin;
  const { lat } = pin.coordinate;
  const lon = wrapLongitude(pin.coordinate.lon, referenceLon);
  const imageName = getPinImageName(pin.icon);
  const imageSize = getPinImageSize(pin.icon);
  const [marker] = useState(() => createMarker([lat, lon], { autoPanOnFocus: false }));

  const handleClick = useEffectEvent(() => onPinPress(pin.id));
  const handleDragEnd = useEffectEvent(() => {
    const dropCoordinate = toCoordinate(marker.getLatLng());
    marker.setLatLng([lat, lon]);
    onPinDragEnd(pin.id, dropCoordinate);
  });

  useLayoutEffect(() => {
    // A web bundle names the 1x file, which does not exist.
    const iconUrl = Asset.fromModule(PIN_IMAGES[imageName] ?? '').uri.replace(/\.png$/, '@3x.png');
    marker.setIcon(icon({ iconUrl, iconSize: [imageSize, imageSize] }));
  }, [marker, imageName, imageSize]);

  useLayoutEffect(() => {
    const listeners = { click: () => handleClick(), dragend: () => handleDragEnd() };
    marker.on(listeners).addTo(map);
    return () => void marker.off(listeners).remove();
  }, [marker, map]);

  useLayoutEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(index * Z_INDEX_STEP);
  }, [marker, lat, lon, index]);

  // `setIcon` resets the element's attributes, hence the dependency on `imageName`.
  useLayoutEffect(() => {
    marker.getElement()?.setAttribute('alt', accessibilityLabel);
    if (isDraggable) marker.dragging?.enable();
    else marker.dragging?.disable();
  }, [marker, map, imageName, accessibilityLabel, isDraggable]);

  return null;
}

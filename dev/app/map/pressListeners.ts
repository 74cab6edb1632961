import type { LeafletEventHandlerFnMap, Map as LeafletMap } from 'leaflet';

import type { MapViewProps } from '@/services/mapView';

import { toCoordinate } from './toCoordinate';

const LONG_PRESS_DELAY_MS = 500;
const PRIMARY_BUTTON = 0;

/**
 * A held mouse button, a right click and a held finger (which fires `contextmenu`) are all long
 * presses. Returns the function that removes the listeners.
 */
export function addPressListeners(
  map: LeafletMap,
  onPress: MapViewProps['onPress'],
  onLongPress: MapViewProps['onLongPress'],
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;
  const cancelLongPress = (): void => clearTimeout(timeout);

  const listeners: LeafletEventHandlerFnMap = {
    mousedown: ({ latlng, originalEvent }) => {
      wasLongPress = false;
      const isOnPin = originalEvent.target instanceof HTMLImageElement;
      if (originalEvent.button !== PRIMARY_BUTTON || isOnPin) return;
      timeout = setTimeout(() => {
        wasLongPress = true;
        onLongPress(toCoordinate(latlng));
      }, LONG_PRESS_DELAY_MS);
    },
    mouseup: cancelLongPress,
    mouseout: cancelLongPress,
    dragstart: cancelLongPress,
    contextmenu: ({ latlng }) => onLongPress(toCoordinate(latlng)),
    click: ({ latlng }) => {
      if (!wasLongPress) onPress(toCoordinate(latlng));
    },
  };

  map.on(listeners);
  return () => {
    cancelLongPress();
    map.off(listeners);
  };
}

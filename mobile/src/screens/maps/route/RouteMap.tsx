import type { Coordinate } from '@thereby/contract';
import { type ReactElement, type Ref, useMemo } from 'react';

import { useLocale } from '@/components/localeContext';
import { InteractiveMap, type InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { type AddressEntries, ENDPOINT_NAMES, type EndpointName } from '@/domain/addresses';
import type { Itinerary } from '@/domain/itinerary';
import type { Insets } from '@/domain/mapCamera';
import { getCoordinateAt, matchToRoute } from '@/domain/routeGeometry';
import { describePosition } from '@/domain/routeText';
import { moveStop } from '@/domain/stopEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { MapPin } from '@/services/mapView';
import { useServices } from '@/services/services';
import { editStops } from '@/store/routeThunks';

import { useMarker, useMarkerControls } from './markerContext';

const ENDPOINT_PINS = {
  start: { position: 0, accessibilityLabel: 'Start pin' },
  end: { position: 1, accessibilityLabel: 'End pin' },
};

interface RoutePin extends MapPin {
  position: number;
}

interface RouteMapProps {
  ref: Ref<InteractiveMapHandle>;
  insets: Partial<Insets>;
  entries: AddressEntries;
  itinerary: Itinerary | null;
  onEndpointMove: (name: EndpointName, coordinate: Coordinate) => void;
  onPress?: () => void;
  onPanStart?: () => void;
  onLongPress: (coordinate: Coordinate) => void;
}

function createStopPins({ route, stops }: Itinerary): RoutePin[] {
  return stops.map(({ position }, index) => ({
    id: `stop-${index}`,
    position,
    coordinate: getCoordinateAt(route.polyline, position),
    icon: { kind: 'stop', stopNumber: index + 1 },
    accessibilityLabel: `Stop ${index + 1} pin`,
    isDraggable: true,
  }));
}

function createEndpointPins(entries: AddressEntries): RoutePin[] {
  return ENDPOINT_NAMES.flatMap((name) => {
    const coordinate = entries[name].location?.coordinate;
    return coordinate
      ? { id: name, ...ENDPOINT_PINS[name], coordinate, icon: { kind: name }, isDraggable: true }
      : [];
  });
}

/** The route's line, its pins and the marker. */
export function RouteMap({
  entries,
  itinerary,
  onEndpointMove,
  ...mapProps
}: RouteMapProps): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { MapView } = useServices();
  const { position } = useMarker();
  const setMarkerPosition = useMarkerControls().setPosition;
  const line = itinerary?.route.polyline;
  const pins = useMemo(
    () => [...(itinerary ? createStopPins(itinerary) : []), ...createEndpointPins(entries)],
    [itinerary, entries],
  );

  function handlePinPress(pinId: string): void {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) setMarkerPosition(pin.position);
  }

  function handlePinDragEnd(pinId: string, coordinate: Coordinate): void {
    const icon = pins.find(({ id }) => id === pinId)?.icon;
    if (icon?.kind === 'start' || icon?.kind === 'end') onEndpointMove(icon.kind, coordinate);
    if (icon?.kind === 'stop' && line) {
      const match = matchToRoute(line, coordinate);
      dispatch(editStops((plan) => moveStop(plan, icon.stopNumber - 1, match.position)));
      setMarkerPosition(match.position);
    }
  }

  return (
    <InteractiveMap
      {...mapProps}
      MapView={MapView}
      line={line}
      pins={pins}
      marker={
        itinerary
          ? {
              coordinate: getCoordinateAt(itinerary.route.polyline, position),
              ...describePosition(itinerary, position, locale),
            }
          : undefined
      }
      onLinePress={(coordinate) =>
        line && setMarkerPosition(matchToRoute(line, coordinate).position)
      }
      onPinPress={handlePinPress}
      onPinDragEnd={handlePinDragEnd}
    />
  );
}

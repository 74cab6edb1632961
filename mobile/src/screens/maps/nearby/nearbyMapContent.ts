import type { Coordinate, Place } from '@thereby/contract';

import type { MapPin } from '@/services/mapView';

import { createPlacePin } from '../placePin';
import type { SearchOrigin } from './useSearchOrigin';

/** Each place and its mirror image, so that a fit keeps `center` in the middle. */
export function getCenteredExtent(center: Coordinate, places: readonly Place[]): Coordinate[] {
  return places.flatMap(({ lat, lon }) => [
    { lat, lon },
    { lat: 2 * center.lat - lat, lon: 2 * center.lon - lon },
  ]);
}

/** From bottom to top: the origin, the places from farthest to nearest, the selected place. */
export function createNearbyPins(
  origin: SearchOrigin,
  places: readonly Place[],
  selectedPlaceId: string | null,
): MapPin[] {
  const isPosition = origin.source === 'position';
  const originPin: MapPin = {
    id: 'search-origin',
    coordinate: origin.coordinate,
    icon: { kind: isPosition ? 'position' : 'marker' },
    accessibilityLabel: isPosition ? 'Your location' : 'Search centre',
  };
  const stackedPlaces = [
    ...places.filter(({ id }) => id !== selectedPlaceId).reverse(),
    ...places.filter(({ id }) => id === selectedPlaceId),
  ];
  return [
    originPin,
    ...stackedPlaces.map((place) => createPlacePin(place, place.id === selectedPlaceId)),
  ];
}

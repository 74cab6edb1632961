import type { Place } from '@thereby/contract';

import type { MapPin } from '@/services/mapView';

export function createPlacePin(
  { id, name, category, lat, lon }: Place,
  isSelected: boolean,
): MapPin {
  return {
    id,
    coordinate: { lat, lon },
    icon: { kind: 'place', category, isSelected },
    accessibilityLabel: name,
  };
}

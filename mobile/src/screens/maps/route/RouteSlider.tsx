import type { ReactElement } from 'react';

import { useLocale } from '@/components/localeContext';
import { Slider } from '@/components/Slider';
import type { Itinerary } from '@/domain/itinerary';
import { describePosition } from '@/domain/routeText';

import { useMarker, useMarkerControls } from './markerContext';

interface RouteSliderProps {
  itinerary: Itinerary;
  onChangeEnd: (position: number) => void;
}

export function RouteSlider({ itinerary, onChangeEnd }: RouteSliderProps): ReactElement {
  const { position } = useMarker();
  const setMarkerPosition = useMarkerControls().setPosition;
  const { title, detail } = describePosition(itinerary, position, useLocale());
  return (
    <Slider
      label="Position along the route"
      value={position}
      valueText={`${title}, ${detail}`}
      onChange={setMarkerPosition}
      onChangeEnd={onChangeEnd}
    />
  );
}

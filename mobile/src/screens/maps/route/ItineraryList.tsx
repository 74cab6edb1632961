import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/components/localeContext';
import type { Itinerary } from '@/domain/itinerary';
import { describeRowTime, describeStop } from '@/domain/routeText';

import { ItineraryRow } from './ItineraryRow';
import { StopPopup } from './StopPopup';

interface ItineraryListProps {
  itinerary: Itinerary;
  onShowPin: (position: number) => void;
  onEditEndpoints: () => void;
}

export function ItineraryList({
  itinerary,
  onShowPin,
  onEditEndpoints,
}: ItineraryListProps): ReactElement {
  const locale = useLocale();
  const [editedStopIndex, setEditedStopIndex] = useState<number | null>(null);
  const { tripRoute, stops } = itinerary;
  return (
    <View>
      <ItineraryRow
        icon={{ kind: 'start' }}
        title={tripRoute.start.label}
        {...describeRowTime(itinerary, 0, 0, locale)}
        editLabel="Change start"
        onPress={() => onShowPin(0)}
        onEdit={onEditEndpoints}
      />
      {stops.map((stop, index) => (
        <ItineraryRow
          key={index}
          icon={{ kind: 'stop', stopNumber: index + 1 }}
          title={`Stop ${index + 1}`}
          detail={describeStop(itinerary, stop)}
          {...describeRowTime(itinerary, stop.position, index, locale)}
          editLabel={`Edit stop ${index + 1}`}
          onPress={() => onShowPin(stop.position)}
          onEdit={() => setEditedStopIndex(index)}
        />
      ))}
      <ItineraryRow
        icon={{ kind: 'end' }}
        title={tripRoute.end.label}
        {...describeRowTime(itinerary, 1, stops.length, locale)}
        editLabel="Change end"
        onPress={() => onShowPin(1)}
        onEdit={onEditEndpoints}
      />
      {editedStopIndex !== null && (
        <StopPopup stopIndex={editedStopIndex} onClose={() => setEditedStopIndex(null)} />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { PopupSheet } from '@/components/PopupSheet';
import type { Itinerary } from '@/domain/itinerary';
import { describeStop } from '@/domain/routeText';

interface MoveStopPopupProps {
  itinerary: Itinerary;
  onSelect: (stopIndex: number) => void;
  onClose: () => void;
}

export function MoveStopPopup({ itinerary, onSelect, onClose }: MoveStopPopupProps): ReactElement {
  return (
    <PopupSheet title="Move which stop here?" onClose={onClose}>
      <View>
        {itinerary.stops.map((stop, index) => (
          <ListRow
            key={index}
            icon="cafe-outline"
            title={`Stop ${index + 1}`}
            detail={describeStop(itinerary, stop)}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </PopupSheet>
  );
}

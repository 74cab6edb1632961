import type { Coordinate } from '@thereby/contract';
import { type ReactElement, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { MapSheet, type MapSheetHandle } from '@/components/map/MapSheet';
import type { Itinerary } from '@/domain/itinerary';

import { ItineraryList } from './ItineraryList';
import { MarkerActions } from './MarkerActions';
import { RouteSlider } from './RouteSlider';
import { RouteTotals } from './RouteTotals';

const MIN_TALL_WINDOW_HEIGHT = 700;
const RESTING_FRACTIONS = { tall: 0.47, short: 0.42 };

interface ItinerarySheetProps {
  itinerary: Itinerary;
  topInset: number;
  onHeightChange: (height: number) => void;
  onShowPosition: (position: number) => void;
  onEditEndpoints: () => void;
  onShowNearby: (center: Coordinate) => void;
}

export function ItinerarySheet({
  itinerary,
  onShowPosition,
  onEditEndpoints,
  onShowNearby,
  ...sheetProps
}: ItinerarySheetProps): ReactElement {
  const sheetRef = useRef<MapSheetHandle>(null);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  function showPin(position: number): void {
    sheetRef.current?.snapTo('resting');
    onShowPosition(position);
  }

  return (
    <MapSheet
      {...sheetProps}
      ref={sheetRef}
      contentName="itinerary"
      restingFraction={RESTING_FRACTIONS[isTall ? 'tall' : 'short']}
      fitsContent
      header={
        <>
          <RouteTotals itinerary={itinerary} />
          <RouteSlider itinerary={itinerary} onChangeEnd={onShowPosition} />
        </>
      }
    >
      <MarkerActions
        itinerary={itinerary}
        onShowPosition={onShowPosition}
        onShowNearby={onShowNearby}
      />
      <ItineraryList itinerary={itinerary} onShowPin={showPin} onEditEndpoints={onEditEndpoints} />
    </MapSheet>
  );
}

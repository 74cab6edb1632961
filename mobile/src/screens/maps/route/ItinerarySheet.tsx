import type { Coordinate } from '@thereby/contract';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapSheet, type MapSheetHandle } from '@/components/map/MapSheet';
import type { Itinerary } from '@/domain/itinerary';
import { spacing } from '@/theme';

import { ItineraryList } from './ItineraryList';
import { MarkerActions } from './MarkerActions';
import { RouteSlider } from './RouteSlider';
import { RouteTotals } from './RouteTotals';

const MIN_TALL_WINDOW_HEIGHT = 700;
const RESTING_FRACTIONS = { tall: 0.5, short: 0.42 };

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

  const showPosition = useCallback(
    (position: number) => {
      sheetRef.current?.uncoverMap();
      onShowPosition(position);
    },
    [onShowPosition],
  );

  return (
    <MapSheet
      {...sheetProps}
      ref={sheetRef}
      contentName="itinerary"
      restingFraction={RESTING_FRACTIONS[isTall ? 'tall' : 'short']}
      fitsContent
      header={
        <View style={styles.header}>
          <RouteTotals itinerary={itinerary} />
          <RouteSlider itinerary={itinerary} onChangeEnd={showPosition} />
        </View>
      }
    >
      <MarkerActions
        itinerary={itinerary}
        onShowPosition={showPosition}
        onShowNearby={onShowNearby}
      />
      <ItineraryList
        itinerary={itinerary}
        onShowPin={showPosition}
        onEditEndpoints={onEditEndpoints}
      />
    </MapSheet>
  );
}

// The slider's touch target already leaves a gap beneath its track.
const styles = StyleSheet.create({ header: { marginBottom: -spacing.sm } });

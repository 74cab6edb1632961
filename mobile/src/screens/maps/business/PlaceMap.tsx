import type { Place } from '@thereby/contract';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { InteractiveMap, type InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { useServices } from '@/services/services';

import { createPlacePin } from '../placePin';

const MIN_MAP_HEIGHT = 180;
const NEIGHBORHOOD_ZOOM = 14;

/** A still map of the streets around `place`. Touches scroll the page instead. */
export function PlaceMap({ place }: { place: Place }): ReactElement {
  const { MapView } = useServices();
  const mapRef = useRef<InteractiveMapHandle>(null);
  useEffect(() => mapRef.current?.centerOn(place, NEIGHBORHOOD_ZOOM), [place]);
  return (
    <Card style={styles.frame}>
      <InteractiveMap
        ref={mapRef}
        MapView={MapView}
        insets={{}}
        pins={[createPlacePin(place, true)]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});

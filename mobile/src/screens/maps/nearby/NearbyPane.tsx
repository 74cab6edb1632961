import type { Category, Coordinate, Place } from '@thereby/contract';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { CAMERA_BUTTONS_INSET, CameraButtons } from '@/components/map/CameraButtons';
import { FloatingPill } from '@/components/map/FloatingPill';
import { InteractiveMap, type InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { useMeasuredHeight } from '@/components/map/useMeasuredHeight';
import { useServices } from '@/services/services';
import { spacing } from '@/theme';

import type { MapPaneProps } from '../mapPaneProps';
import { CategoryChips } from './CategoryChips';
import { createNearbyPins, getCenteredExtent } from './nearbyMapContent';
import { OriginSearch } from './OriginSearch';
import { PlacesSheet } from './PlacesSheet';
import { useNearbyPlaces } from './useNearbyPlaces';
import { useSearchOrigin } from './useSearchOrigin';

/** Shows roughly the search radius across a phone. */
const SEARCH_AREA_ZOOM = 12;
/** Only the nearest places are framed, since all twenty would pile their pins up. */
const MAP_HEIGHT_PER_FRAMED_PLACE = 70;
const NO_PLACES: Place[] = [];

interface NearbyPaneProps extends MapPaneProps {
  /** Set by "Nearby here" on the route map. */
  routePoint: Coordinate | undefined;
}

export function NearbyPane({ navigation, topInset, routePoint }: NearbyPaneProps): ReactElement {
  const { MapView } = useServices();
  const mapRef = useRef<InteractiveMapHandle>(null);
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const insets = {
    top: topInset + controlsHeight,
    bottom: sheetHeight,
    left: CAMERA_BUTTONS_INSET,
    right: CAMERA_BUTTONS_INSET,
  };

  const uncoveredHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const framedPlaceCount = Math.max(Math.floor(uncoveredHeight / MAP_HEIGHT_PER_FRAMED_PLACE), 2);

  const originState = useSearchOrigin(routePoint);
  const { origin } = originState;
  const center = origin?.coordinate;
  const [category, setCategory] = useState<Category>('gas_station');
  const lookup = useNearbyPlaces(center, category);
  const places = lookup.value ?? NO_PLACES;
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);

  // A pan belongs to the centre that it started from, so a new centre discards it.
  const [pan, setPan] = useState<{ from: Coordinate | undefined; to: Coordinate } | null>(null);
  const pannedFocus = pan && pan.from === center ? pan.to : null;

  function frameNearestPlaces(count: number): void {
    if (center) mapRef.current?.fitCoordinates(getCenteredExtent(center, places.slice(0, count)));
  }

  useEffect(() => {
    if (center) mapRef.current?.centerOn(center, SEARCH_AREA_ZOOM);
  }, [center]);

  const handlePlacesChange = useEffectEvent(() => {
    if (!pannedFocus && !mapRef.current?.isPanning()) frameNearestPlaces(framedPlaceCount);
  });
  useEffect(() => handlePlacesChange(), [places]);

  function selectCategory(nextCategory: Category): void {
    if (nextCategory === category) return;
    setCategory(nextCategory);
    setPan(null);
  }

  // Stable, so that a pan or a selection does not re-render every row.
  const originLabel = origin?.label ?? '';
  const openPlace = useCallback(
    (place: Place) => {
      setSelectedPlaceId(place.id);
      mapRef.current?.revealCoordinate(place);
      navigation.navigate('BusinessDetail', { place, originLabel });
    },
    [navigation, originLabel],
  );

  function handlePinPress(pinId: string): void {
    const place = places.find(({ id }) => id === pinId);
    if (place) openPlace(place);
  }

  function showAllPlaces(): void {
    setPan(null);
    frameNearestPlaces(places.length);
  }

  return (
    <>
      <InteractiveMap
        ref={mapRef}
        MapView={MapView}
        insets={insets}
        pins={origin ? createNearbyPins(origin, places, selectedPlaceId) : []}
        onPress={() => Keyboard.dismiss()}
        onPinPress={handlePinPress}
        onPanStart={() => Keyboard.dismiss()}
        onPanEnd={(focus) => setPan({ from: center, to: focus })}
      />
      <View style={[styles.controls, { top: topInset }]} onLayout={handleControlsLayout}>
        <OriginSearch {...originState} />
        <CategoryChips value={category} onChange={selectCategory} />
      </View>
      {pannedFocus && (
        <FloatingPill style={[styles.searchArea, { top: insets.top }]}>
          <Button
            variant="link"
            icon="refresh"
            label="Search this area"
            onPress={() => originState.searchArea(pannedFocus)}
            style={styles.searchAreaButton}
          />
        </FloatingPill>
      )}
      <CameraButtons
        mapRef={mapRef}
        insets={insets}
        fit={places.length > 0 ? { label: 'Show all places', onPress: showAllPlaces } : undefined}
      />
      <PlacesSheet
        origin={origin}
        isLocating={originState.locationFix.isLocating}
        category={category}
        lookup={lookup}
        selectedPlaceId={selectedPlaceId}
        topInset={insets.top}
        onPlacePress={openPlace}
        onHeightChange={setSheetHeight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  searchArea: { position: 'absolute', alignSelf: 'center' },
  searchAreaButton: { paddingHorizontal: spacing.lg },
});

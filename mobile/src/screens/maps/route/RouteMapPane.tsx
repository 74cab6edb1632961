import type { Coordinate } from '@thereby/contract';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAMERA_BUTTONS_INSET, CameraButtons } from '@/components/map/CameraButtons';
import type { InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { useMeasuredHeight } from '@/components/map/useMeasuredHeight';
import { pageStyles } from '@/components/Page';
import { useAppDispatch } from '@/hooks/useAppStore';
import { RouteFailureBanner } from '@/screens/RouteFailureBanner';
import { addressesPrefilled } from '@/store/routeSlice';
import { spacing } from '@/theme';

import type { MapPaneProps } from '../mapPaneProps';
import { DroppedPinPopup } from './DroppedPinPopup';
import { EndpointsPill } from './EndpointsPill';
import { ItinerarySheet } from './ItinerarySheet';
import { MarkerProvider } from './markerContext';
import { NoRouteSheet } from './NoRouteSheet';
import { RouteMap } from './RouteMap';
import { useItinerary } from './useItinerary';
import { useRouteCamera } from './useRouteCamera';
import { useRouteEndpoints } from './useRouteEndpoints';

function RouteMapLayers({ navigation, topInset }: MapPaneProps): ReactElement {
  const dispatch = useAppDispatch();
  const itinerary = useItinerary();
  const { entries, status, moveEndpoint, swapEndpoints, retry, dismissFailure } =
    useRouteEndpoints();
  const mapRef = useRef<InteractiveMapHandle>(null);
  const { fitRoute, showPosition } = useRouteCamera(mapRef, entries, itinerary?.route.polyline);
  const [pillsHeight, handlePillsLayout] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [droppedCoordinate, setDroppedCoordinate] = useState<Coordinate | null>(null);
  const insets = { top: topInset + pillsHeight, right: CAMERA_BUTTONS_INSET, bottom: sheetHeight };
  const rerouteFailure =
    itinerary && (status === 'offline' || status === 'noRoute') ? status : null;
  const handleMapTouch = rerouteFailure ? dismissFailure : undefined;

  function openDistance(): void {
    // Pins that have no route yet are not among the saved addresses.
    if (!itinerary) dispatch(addressesPrefilled(entries));
    navigation.navigate('Distance');
  }

  return (
    <View style={styles.pane}>
      <RouteMap
        ref={mapRef}
        insets={insets}
        entries={entries}
        itinerary={itinerary}
        onEndpointMove={moveEndpoint}
        onPress={handleMapTouch}
        onPanStart={handleMapTouch}
        onLongPress={setDroppedCoordinate}
      />
      <View
        onLayout={handlePillsLayout}
        style={[pageStyles.column, styles.pills, { marginTop: topInset }]}
      >
        <EndpointsPill
          entries={entries}
          isBusy={status === 'pending'}
          onEdit={openDistance}
          onSwap={swapEndpoints}
        />
        {rerouteFailure && (
          <RouteFailureBanner failure={rerouteFailure} onRetry={retry} onDismiss={dismissFailure} />
        )}
      </View>
      <CameraButtons
        mapRef={mapRef}
        insets={insets}
        fit={itinerary ? { label: 'Fit route', onPress: fitRoute } : undefined}
      />
      {itinerary ? (
        <ItinerarySheet
          itinerary={itinerary}
          topInset={topInset}
          onHeightChange={setSheetHeight}
          onShowPosition={showPosition}
          onEditEndpoints={openDistance}
          onShowNearby={(center) => navigation.setParams({ pane: 'nearby', center })}
        />
      ) : (
        <NoRouteSheet
          entries={entries}
          status={status}
          topInset={topInset}
          onHeightChange={setSheetHeight}
          onRetry={retry}
          onEditEndpoints={openDistance}
        />
      )}
      {droppedCoordinate && (
        <DroppedPinPopup
          onSelect={(name) => moveEndpoint(name, droppedCoordinate)}
          onClose={() => setDroppedCoordinate(null)}
        />
      )}
    </View>
  );
}

export function RouteMapPane(props: MapPaneProps): ReactElement {
  return (
    <MarkerProvider>
      <RouteMapLayers {...props} />
    </MarkerProvider>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  pills: { gap: spacing.sm, pointerEvents: 'box-none' },
});

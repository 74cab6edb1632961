import './map.css';

import { layerGroup, Map as LeafletMap, polyline } from 'leaflet';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, unwrapPath, wrapLongitude } from '@/domain/mapCamera';
import { LINE_STROKES } from '@/platform/map/lineStrokes';
import type { MapViewProps } from '@/services/mapView';
import { fonts, spacing, useTheme } from '@/theme';

import { BasemapLayer } from './BasemapLayer';
import { type BasemapPalette, DARK_BASEMAP, LIGHT_BASEMAP } from './basemapPalettes';
import { LeafletPin } from './LeafletPin';
import { addPressListeners } from './pressListeners';
import { addTownLabels } from './townLabels';
import { useLeafletCamera } from './useLeafletCamera';

/** The browser's stand-in for the phone's map. */
export function LeafletMapView(props: MapViewProps): ReactElement {
  const palette = useTheme().isDark ? DARK_BASEMAP : LIGHT_BASEMAP;
  const [initialCamera] = useState(props.initialCamera);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = new LeafletMap(container, {
        center: [initialCamera.center.lat, initialCamera.center.lon],
        zoom: initialCamera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        // Leaflet throws if the map is removed during this animation. `flyTo` still animates.
        zoomAnimation: false,
        // The fade reads the wall clock, so tiles would stay invisible while a test fixes the time.
        fadeAnimation: false,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
      });
      setMap(createdMap);
      return () => void createdMap.remove();
    },
    [initialCamera],
  );

  return (
    <div style={{ position: 'absolute', inset: 0, background: palette.land }}>
      <div ref={attachMap} role="group" aria-label="Map" />
      {map && <MapContent map={map} palette={palette} view={props} />}
      <small
        style={{
          position: 'absolute',
          left: spacing.lg,
          bottom: Math.min(props.bottomInset, props.size.height / 2) + spacing.xs,
          font: `10px ${fonts.medium}`,
          color: palette.city,
          pointerEvents: 'none',
        }}
      >
        Natural Earth · GeoNames · streets are invented
      </small>
    </div>
  );
}

interface MapContentProps {
  map: LeafletMap;
  palette: BasemapPalette;
  view: MapViewProps;
}

function MapContent({ map, palette, view }: MapContentProps): ReactElement[] {
  const { line, pins, onPress, onLongPress, onPinPress, onPinDragEnd } = view;
  const { colors } = useTheme();
  const centerLon = useLeafletCamera(map, view);

  useEffect(() => {
    const basemap = new BasemapLayer(palette).addTo(map);
    const removeTownLabels = addTownLabels(map, palette);
    return () => {
      removeTownLabels();
      basemap.remove();
    };
  }, [map, palette]);

  const lineStartLon = wrapLongitude(line[0]?.lon ?? 0, centerLon);
  useEffect(() => {
    if (line.length === 0) return;
    const points = unwrapPath(line, lineStartLon).map(({ lat, lon }) => ({ lat, lng: lon }));
    const strokes = LINE_STROKES.map(({ colorName, width }) =>
      polyline(points, {
        color: colors[colorName],
        weight: width,
        interactive: false,
        className: 'route-line',
      }),
    );
    const group = layerGroup(strokes).addTo(map);
    return () => void group.remove();
  }, [map, line, lineStartLon, colors]);

  const handlePress = useEffectEvent(onPress);
  const handleLongPress = useEffectEvent(onLongPress);
  useEffect(() => addPressListeners(map, handlePress, handleLongPress), [map]);

  return pins.map((pin, index) => (
    <LeafletPin
      key={pin.id}
      map={map}
      pin={pin}
      index={index}
      referenceLon={centerLon}
      onPinPress={onPinPress}
      onPinDragEnd={onPinDragEnd}
    />
  ));
}

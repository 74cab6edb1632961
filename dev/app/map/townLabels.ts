import { divIcon, layerGroup, type Map as LeafletMap, type Marker, marker } from 'leaflet';

import { clamp, toWorldPoint, wrapLongitude } from '@/domain/mapCamera';
import { fonts } from '@/theme';

import { getCellZoom, loadCell } from './basemapCells';
import type { Town } from './basemapFormat';
import type { BasemapPalette } from './basemapPalettes';

const LABEL_PANE = 'townLabels';

async function loadVisibleTowns(map: LeafletMap): Promise<Town[]> {
  const zoom = Math.round(map.getZoom());
  const bounds = map.getBounds().pad(0.3);
  const centerLon = bounds.getCenter().lng;
  const cellZoom = getCellZoom(zoom);
  const cellCount = 2 ** cellZoom;
  const min = toWorldPoint({ lat: bounds.getNorth(), lon: bounds.getWest() });
  const max = toWorldPoint({ lat: bounds.getSouth(), lon: bounds.getEast() });
  const toRow = (y: number): number => clamp(Math.floor(y * cellCount), 0, cellCount - 1);

  const cells = [];
  for (let column = Math.floor(min.x * cellCount); column < max.x * cellCount; column++) {
    for (let row = toRow(min.y); row <= toRow(max.y); row++) {
      cells.push(loadCell(cellZoom, column, row));
    }
  }
  return (await Promise.all(cells))
    .flatMap((cell) => cell?.towns ?? [])
    .filter(
      ([, lat, lon, minZoom]) =>
        minZoom <= zoom && bounds.contains([lat, wrapLongitude(lon, centerLon)]),
    );
}

function createLabel([name, lat, lon, , isCity]: Town, palette: BasemapPalette): Marker {
  const label = document.createElement('span');
  label.dataset.name = name;
  label.ariaHidden = 'true';
  label.style.font = isCity ? `13px ${fonts.semiBold}` : `12px ${fonts.medium}`;
  label.style.color = isCity ? palette.city : palette.town;
  label.style.setProperty('--halo-color', palette.land);
  return marker([lat, lon], {
    icon: divIcon({ html: label, className: 'town-label', iconSize: [0, 0] }),
    pane: LABEL_PANE,
    interactive: false,
    keyboard: false,
  });
}

/** Keeps the names of the towns in view on `map`. Returns the function that removes them. */
export function addTownLabels(map: LeafletMap, palette: BasemapPalette): () => void {
  if (!map.getPane(LABEL_PANE)) map.createPane(LABEL_PANE);
  const group = layerGroup().addTo(map);
  const labelsByTown = new Map<Town, Marker>();
  let latestUpdateId = 0;

  async function updateLabels(): Promise<void> {
    const updateId = ++latestUpdateId;
    const towns = new Set(await loadVisibleTowns(map));
    if (updateId !== latestUpdateId) return;

    for (const [town, label] of labelsByTown) {
      if (towns.has(town)) continue;
      group.removeLayer(label);
      labelsByTown.delete(town);
    }
    const centerLon = map.getCenter().lng;
    for (const town of towns) {
      const [, lat, lon] = town;
      const label = labelsByTown.get(town) ?? createLabel(town, palette);
      labelsByTown.set(town, label.setLatLng([lat, wrapLongitude(lon, centerLon)]).addTo(group));
    }
  }

  const handleMoveEnd = (): void => void updateLabels();
  map.on('moveend', handleMoveEnd);
  handleMoveEnd();
  return () => {
    latestUpdateId++;
    map.off('moveend', handleMoveEnd);
    group.remove();
  };
}

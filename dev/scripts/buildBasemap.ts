// Cuts the npm map data into small static files under public/, so none of it enters the bundle.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import geojsonvt from 'geojson-vt';

import { toWorldPoint } from '@/domain/mapCamera';

import { type LayerGeometries, readLayers } from './basemapLayers';
import { rankTowns } from './basemapTowns';
import {
  BASEMAP_DIRECTORY_NAME,
  type BasemapCell,
  CELL_EXTENT,
  type CellPath,
  DETAIL_CELL_ZOOM,
  MIN_DETAIL_ZOOM,
  OVERVIEW_CELL_ZOOM,
  type Town,
} from '../app/map/basemapFormat';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public', BASEMAP_DIRECTORY_NAME);

function groupTownsByCell(towns: Town[], zoom: number): Map<string, Town[]> {
  const townsByCell = new Map<string, Town[]>();
  for (const town of towns) {
    const [, lat, lon] = town;
    const { x, y } = toWorldPoint({ lat, lon });
    const cellName = `${zoom}-${Math.floor(x * 2 ** zoom)}-${Math.floor(y * 2 ** zoom)}`;
    const cellTowns = townsByCell.get(cellName) ?? [];
    cellTowns.push(town);
    townsByCell.set(cellName, cellTowns);
  }
  return townsByCell;
}

function toCellPaths(tile: geojsonvt.Tile | null): CellPath[] {
  return tile?.features.flatMap(({ geometry }) => geometry.map((points) => points.flat())) ?? [];
}

function writeCells(zoom: number, layers: LayerGeometries, towns: Town[]): void {
  const townsByCell = groupTownsByCell(towns, zoom);
  const indexes = Object.entries(layers).map(([name, geometry]) => ({
    name,
    index: geojsonvt(geometry, { extent: CELL_EXTENT, buffer: 256, tolerance: 3 }),
  }));

  for (let x = 0; x < 2 ** zoom; x++) {
    for (let y = 0; y < 2 ** zoom; y++) {
      const cellName = `${zoom}-${x}-${y}`;
      const cell: BasemapCell = {
        layers: Object.fromEntries(
          indexes.map(({ name, index }) => [name, toCellPaths(index.getTile(zoom, x, y))]),
        ),
        towns: townsByCell.get(cellName) ?? [],
      };
      writeFileSync(path.join(OUTPUT_DIRECTORY, `${cellName}.json`), JSON.stringify(cell));
    }
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Linked from index.html, since Metro warns about the image URLs in this stylesheet.
copyFileSync(
  require.resolve('leaflet/dist/leaflet.css'),
  path.join(OUTPUT_DIRECTORY, 'leaflet.css'),
);

const { overview, detail } = readLayers();
const towns = rankTowns();
const overviewTowns = towns.filter(([, , , minZoom]) => minZoom < MIN_DETAIL_ZOOM);
writeCells(OVERVIEW_CELL_ZOOM, overview, overviewTowns);
writeCells(DETAIL_CELL_ZOOM, detail, towns);

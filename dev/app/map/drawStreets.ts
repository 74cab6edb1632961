import type { Coords } from 'leaflet';

import type { BasemapPalette } from './basemapPalettes';

export const TILE_SIZE = 256;
export const MIN_STREET_ZOOM = 11;

const MIN_SIDE_STREET_ZOOM = 12;
/** A district, the square between four avenues, is one tile at this zoom. */
const DISTRICT_ZOOM = 14;
const PARK_PROBABILITY = 0.35;
/** How far an avenue crossing strays from the square grid, in districts. */
const CROSSING_JITTER = 0.3;

type Point = [x: number, y: number];
type DistrictProjection = (u: number, v: number) => Point;

/** A repeatable pseudo-random number in [0, 1), so that neighbouring tiles agree. */
function hashToUnit(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function interpolate([x0, y0]: Point, [x1, y1]: Point, fraction: number): Point {
  return [x0 + (x1 - x0) * fraction, y0 + (y1 - y0) * fraction];
}

/** Maps a district's unit square to the tile's pixels. */
function createProjection(column: number, row: number, tile: Coords): DistrictProjection {
  const districtSize = TILE_SIZE * 2 ** (tile.z - DISTRICT_ZOOM);
  const getCrossing = (x: number, y: number): Point => [
    (x + hashToUnit(x, y, 1) * CROSSING_JITTER) * districtSize - tile.x * TILE_SIZE,
    (y + hashToUnit(x, y, 2) * CROSSING_JITTER) * districtSize - tile.y * TILE_SIZE,
  ];
  const northWest = getCrossing(column, row);
  const northEast = getCrossing(column + 1, row);
  const southWest = getCrossing(column, row + 1);
  const southEast = getCrossing(column + 1, row + 1);
  return (u, v) =>
    interpolate(interpolate(northWest, northEast, u), interpolate(southWest, southEast, u), v);
}

function addPolyline(path: Path2D, start: Point, ...points: Point[]): void {
  path.moveTo(...start);
  for (const point of points) path.lineTo(...point);
}

/** Invented streets and parks: the npm data has none, and the dev backend's places are invented too. */
export function drawStreets(
  context: CanvasRenderingContext2D,
  tile: Coords,
  palette: BasemapPalette,
): void {
  const [parks, sideStreets, avenues] = [new Path2D(), new Path2D(), new Path2D()];
  const districtsPerTile = 2 ** (DISTRICT_ZOOM - tile.z);
  const firstColumn = Math.floor(tile.x * districtsPerTile) - 1;
  const firstRow = Math.floor(tile.y * districtsPerTile) - 1;

  for (let column = firstColumn; column <= (tile.x + 1) * districtsPerTile; column++) {
    for (let row = firstRow; row <= (tile.y + 1) * districtsPerTile; row++) {
      const project = createProjection(column, row, tile);
      const blockWidth = 1 / (3 + Math.floor(hashToUnit(column, row, 3) * 4));
      const blockHeight = 1 / (3 + Math.floor(hashToUnit(column, row, 4) * 4));
      addPolyline(avenues, project(0, 1), project(0, 0), project(1, 0));
      for (let u = blockWidth; u < 1; u += blockWidth) {
        addPolyline(sideStreets, project(u, 0), project(u, 1));
      }
      for (let v = blockHeight; v < 1; v += blockHeight) {
        addPolyline(sideStreets, project(0, v), project(1, v));
      }
      if (hashToUnit(column, row, 5) < PARK_PROBABILITY) {
        const [u, v] = [2 * blockWidth, 2 * blockHeight];
        addPolyline(parks, project(0, 0), project(u, 0), project(u, v), project(0, v));
      }
    }
  }

  const avenueWidth = 1.75 * 1.5 ** (tile.z - MIN_STREET_ZOOM);
  context.fillStyle = palette.park;
  context.fill(parks);
  context.strokeStyle = palette.street;
  context.lineWidth = avenueWidth;
  context.stroke(avenues);
  if (tile.z < MIN_SIDE_STREET_ZOOM) return;
  context.lineWidth = avenueWidth / 3;
  context.stroke(sideStreets);
}

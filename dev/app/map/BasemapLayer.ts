import { type Coords, type DoneCallback, GridLayer, type LeafletEventHandlerFn } from 'leaflet';

import { getCellZoom, loadCell } from './basemapCells';
import { type BasemapCell, CELL_EXTENT, type LayerName } from './basemapFormat';
import type { BasemapPalette } from './basemapPalettes';
import { drawStreets, MIN_STREET_ZOOM, TILE_SIZE } from './drawStreets';

/** At least 1.5, because a fractional zoom enlarges a tile by up to √2. */
const PIXEL_RATIO = window.devicePixelRatio > 1 ? 2 : 1.5;

/** Draws land, water and borders on canvas tiles. */
export class BasemapLayer extends GridLayer {
  private readonly palette: BasemapPalette;

  constructor(palette: BasemapPalette) {
    super({ updateWhenIdle: false });
    this.palette = palette;
  }

  /** Without `viewprereset`, which discards every tile whenever the camera jumps. */
  override getEvents(): Record<string, LeafletEventHandlerFn> {
    const events = { ...super.getEvents?.() };
    delete events.viewprereset;
    return events;
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * PIXEL_RATIO;
    const cellZoom = getCellZoom(tile.z);
    const tilesPerCell = 2 ** (tile.z - cellZoom);
    const { x, y } = tile.divideBy(tilesPerCell).floor();

    void loadCell(cellZoom, x, y).then((cell) => {
      const context = canvas.getContext('2d');
      if (cell && context) drawTile(context, tile, tilesPerCell, cell, this.palette);
      done(undefined, canvas);
    });
    return canvas;
  }
}

function drawTile(
  context: CanvasRenderingContext2D,
  tile: Coords,
  tilesPerCell: number,
  cell: BasemapCell,
  palette: BasemapPalette,
): void {
  const scale = (TILE_SIZE * tilesPerCell) / CELL_EXTENT;
  const offsetX = (tile.x % tilesPerCell) * TILE_SIZE;
  const offsetY = (tile.y % tilesPerCell) * TILE_SIZE;

  function traceLayer(name: LayerName): Path2D {
    const path = new Path2D();
    for (const values of cell.layers[name] ?? []) {
      for (let index = 0; index < values.length; index += 2) {
        const x = (values[index] ?? 0) * scale - offsetX;
        const y = (values[index + 1] ?? 0) * scale - offsetY;
        if (index === 0) path.moveTo(x, y);
        else path.lineTo(x, y);
      }
    }
    return path;
  }

  function strokeLayer(name: LayerName, color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(traceLayer(name));
  }

  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = context.lineCap = 'round';
  context.fillStyle = palette.land;
  context.fill(traceLayer('land'), 'evenodd');

  // Everything else is painted only where there is land; the sea then fills what is left.
  context.globalCompositeOperation = 'source-atop';
  if (tile.z >= MIN_STREET_ZOOM) {
    drawStreets(context, tile, palette);
  } else {
    strokeLayer('counties', palette.counties, 0.75);
    strokeLayer('rivers', palette.water, 1.5);
  }
  context.fillStyle = palette.water;
  context.fill(traceLayer('lakes'), 'evenodd');
  if (tile.z > 2) strokeLayer('states', palette.states, 1);
  strokeLayer('countries', palette.countries, 1);

  context.globalCompositeOperation = 'destination-over';
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
}

import {
  BASEMAP_DIRECTORY_NAME,
  type BasemapCell,
  DETAIL_CELL_ZOOM,
  MIN_DETAIL_ZOOM,
  OVERVIEW_CELL_ZOOM,
} from './basemapFormat';

const cellsByUrl = new Map<string, Promise<BasemapCell | null>>();

export function getCellZoom(mapZoom: number): number {
  return mapZoom < MIN_DETAIL_ZOOM ? OVERVIEW_CELL_ZOOM : DETAIL_CELL_ZOOM;
}

/** `x` wraps around the world. Resolves to null while offline, and retries on the next call. */
export function loadCell(zoom: number, x: number, y: number): Promise<BasemapCell | null> {
  const columnCount = 2 ** zoom;
  const wrappedX = ((x % columnCount) + columnCount) % columnCount;
  const url = `/${BASEMAP_DIRECTORY_NAME}/${zoom}-${wrappedX}-${y}.json`;
  const cell =
    cellsByUrl.get(url) ??
    fetch(url)
      .then((response) => response.json() as Promise<BasemapCell>)
      .catch(() => {
        cellsByUrl.delete(url);
        return null;
      });
  cellsByUrl.set(url, cell);
  return cell;
}

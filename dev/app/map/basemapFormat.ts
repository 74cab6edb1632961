/** The static files that scripts/buildBasemap.ts writes and the browser map reads. */

export const BASEMAP_DIRECTORY_NAME = 'basemap';

/** A cell is a Web Mercator tile at one of these zooms, scaled up to draw the zooms above it. */
export const OVERVIEW_CELL_ZOOM = 1;
export const DETAIL_CELL_ZOOM = 5;
export const MIN_DETAIL_ZOOM = 6;

/** Cell coordinates run from 0 to this value. */
export const CELL_EXTENT = 32768;

export type LayerName = 'land' | 'lakes' | 'rivers' | 'counties' | 'states' | 'countries';

/** Alternating x and y. */
export type CellPath = number[];

export type Town = [name: string, lat: number, lon: number, minZoom: number, isCity: boolean];

export interface BasemapCell {
  layers: Partial<Record<LayerName, CellPath[]>>;
  towns: Town[];
}

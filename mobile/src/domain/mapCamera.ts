import type { Coordinate } from '@thereby/contract';

/** `center` is at the centre of the whole view. The world is 256 × 2^`zoom` points wide. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A map view's size, and the edges of it that controls cover. */
export interface Viewport {
  size: Size;
  insets: Insets;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

/** Keeps a single coordinate, or a very short route, in the context of its streets. */
const MAX_FIT_ZOOM = 15;
/** Space around fitted coordinates, so that pins at the extremes are whole. */
const FIT_MARGIN = 32;
const WORLD_WIDTH_AT_ZOOM_0 = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the longitude equivalent to `lon` that is within 180° of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Removes the 360° jump where a path crosses the antimeridian; longitudes may exceed ±180°. */
export function unwrapPath(path: readonly Coordinate[], referenceLon = 0): Coordinate[] {
  let previousLon = referenceLon;
  return path.map(({ lat, lon }) => {
    previousLon = wrapLongitude(lon, previousLon);
    return { lat, lon: previousLon };
  });
}

function getWorldWidth(zoom: number): number {
  return WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom;
}

export function getLongitudeSpan(width: number, zoom: number): number {
  return (360 * width) / getWorldWidth(zoom);
}

export function getZoomForLongitudeSpan(width: number, longitudeSpan: number): number {
  return Math.log2(getLongitudeSpan(width, 0) / longitudeSpan);
}

/** Web Mercator onto the unit square, with the origin at the north-west corner. */
export function toWorldPoint({ lat, lon }: Coordinate): Point {
  const radians = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function fromWorldPoint({ x, y }: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

export function toScreenPoint(coordinate: Coordinate, camera: MapCamera, size: Size): Point {
  const lon = wrapLongitude(coordinate.lon, camera.center.lon);
  const point = toWorldPoint({ lat: coordinate.lat, lon });
  const center = toWorldPoint(camera.center);
  const worldWidth = getWorldWidth(camera.zoom);
  return {
    x: size.width / 2 + (point.x - center.x) * worldWidth,
    y: size.height / 2 + (point.y - center.y) * worldWidth,
  };
}

export function getUncoveredSize({ size, insets }: Viewport): Size {
  return {
    width: size.width - insets.left - insets.right,
    height: size.height - insets.top - insets.bottom,
  };
}

/** Whether a screen point is in view and behind neither the pills nor the sheet. */
export function isPointVisible({ x, y }: Point, { size, insets }: Viewport): boolean {
  return x >= 0 && x <= size.width && y >= insets.top && y <= size.height - insets.bottom;
}

/** Offset from the view's centre to the uncovered area's centre, in world units. */
function getFocusOffset(insets: Insets, zoom: number): Point {
  const worldWidth = getWorldWidth(zoom);
  return {
    x: (insets.left - insets.right) / 2 / worldWidth,
    y: (insets.top - insets.bottom) / 2 / worldWidth,
  };
}

/** Returns the coordinate at the centre of the uncovered area. */
export function getFocus(camera: MapCamera, insets: Insets): Coordinate {
  const center = toWorldPoint(camera.center);
  const offset = getFocusOffset(insets, camera.zoom);
  return fromWorldPoint({ x: center.x + offset.x, y: center.y + offset.y });
}

/** Returns the camera that puts `focus` at the centre of the uncovered area. */
export function centerCamera(focus: Coordinate, requestedZoom: number, insets: Insets): MapCamera {
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const point = toWorldPoint(focus);
  const offset = getFocusOffset(insets, zoom);
  return { center: fromWorldPoint({ x: point.x - offset.x, y: point.y - offset.y }), zoom };
}

/** Returns the closest camera that shows all `coordinates` (one or more) in the uncovered area. */
export function fitCamera(coordinates: readonly Coordinate[], viewport: Viewport): MapCamera {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const coordinate of unwrapPath(coordinates)) {
    const { x, y } = toWorldPoint(coordinate);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }

  const { width, height } = getUncoveredSize(viewport);
  const worldWidth = Math.min(
    Math.max(width - 2 * FIT_MARGIN, FIT_MARGIN) / (max.x - min.x),
    Math.max(height - 2 * FIT_MARGIN, FIT_MARGIN) / (max.y - min.y),
  );
  const zoom = Math.min(Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0), MAX_FIT_ZOOM);
  const focus = fromWorldPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 });
  return centerCamera(focus, zoom, viewport.insets);
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const dotProduct = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(start.x + fraction * dx - point.x, start.y + fraction * dy - point.y);
}

/** On-screen distance in points from `coordinate` to `path`; Infinity for an empty path. */
export function getScreenDistance(
  coordinate: Coordinate,
  path: readonly Coordinate[],
  zoom: number,
): number {
  const { x, y } = toWorldPoint(coordinate);
  const vertices = unwrapPath(path).map(toWorldPoint);
  const worldDistance = vertices.reduce((minDistance, vertex, index) => {
    const nearestWorldCopy = { x: x + Math.round(vertex.x - x), y };
    const distance = getDistanceToSegment(nearestWorldCopy, vertex, vertices[index + 1] ?? vertex);
    return Math.min(minDistance, distance);
  }, Infinity);
  return worldDistance * getWorldWidth(zoom);
}

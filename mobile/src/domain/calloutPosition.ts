import type { Coordinate } from '@thereby/contract';

import {
  clamp,
  isPointVisible,
  type Point,
  type Size,
  toWorldPoint,
  unwrapPath,
  type Viewport,
} from './mapCamera';

/** Clears a pin at the anchor. */
const ANCHOR_GAP = 20;
const EDGE_MARGIN = 8;
/** Beside a line at least this steep, the callout lies wholly to one side of its anchor. */
const FULL_SHIFT_SLOPE = 0.6;

/** The on-screen slope from the first coordinate of `line` to its last, with y pointing down. */
export function getLineSlope(line: readonly Coordinate[]): number {
  const [start, end] = unwrapPath([...line.slice(0, 1), ...line.slice(-1)]).map(toWorldPoint);
  return start && end && start.y !== end.y ? (end.y - start.y) / (end.x - start.x) : 0;
}

/**
 * Returns the callout's top-left corner: above `anchor` if it fits, else below, and shifted sideways
 * to stay in view and off a line of `lineSlope` through `anchor`. Returns null while `anchor` is off
 * screen or behind the pills or the sheet.
 */
export function positionCallout(
  anchor: Point,
  callout: Size,
  viewport: Viewport,
  lineSlope = 0,
): Point | null {
  if (!isPointVisible(anchor, viewport)) return null;

  const { size, insets } = viewport;
  const maxX = Math.max(
    size.width - Math.max(insets.right, EDGE_MARGIN) - callout.width,
    EDGE_MARGIN,
  );
  const maxY = size.height - insets.bottom - callout.height;
  const centeredX = anchor.x - callout.width / 2;
  const shift = clamp(lineSlope / FULL_SHIFT_SLOPE, -1, 1) * (callout.width / 2);
  const above = { x: centeredX + shift, y: anchor.y - ANCHOR_GAP - callout.height };
  const below = { x: centeredX - shift, y: anchor.y + ANCHOR_GAP };
  const getOverflow = ({ x }: Point): number => Math.abs(x - clamp(x, EDGE_MARGIN, maxX));
  const isBelow =
    above.y < insets.top || (below.y <= maxY && getOverflow(below) < getOverflow(above));
  const { x, y } = isBelow ? below : above;
  return { x: Math.round(clamp(x, EDGE_MARGIN, maxX)), y: Math.round(Math.min(y, maxY)) };
}

import { clamp, isPointVisible, type Point, type Size, type Viewport } from './mapCamera';

/** Clears a pin at the anchor. */
const ANCHOR_GAP = 20;
const EDGE_MARGIN = 8;

/**
 * Returns the callout's top-left corner: above `anchor` if it fits, else below, and shifted sideways
 * to stay in view. Returns null while `anchor` is off screen or behind the pills or the sheet.
 */
export function positionCallout(
  anchor: Point,
  callout: Size,
  { size, insets }: Viewport,
): Point | null {
  if (!isPointVisible(anchor, { size, insets })) return null;

  const maxX = size.width - Math.max(insets.right, EDGE_MARGIN) - callout.width;
  const yAbove = anchor.y - ANCHOR_GAP - callout.height;
  const yBelow = Math.min(anchor.y + ANCHOR_GAP, size.height - insets.bottom - callout.height);
  return {
    x: Math.round(clamp(anchor.x - callout.width / 2, EDGE_MARGIN, Math.max(maxX, EDGE_MARGIN))),
    y: Math.round(yAbove >= insets.top ? yAbove : yBelow),
  };
}

import { clamp } from './mapCamera';

const SHEET_SNAPS = ['collapsed', 'resting', 'expanded'] as const;
/** A released sheet is treated as if it kept its velocity for this long. */
const FLING_SECONDS = 0.15;

export type SheetSnap = (typeof SHEET_SNAPS)[number];
export type SnapHeights = Record<SheetSnap, number>;

interface SheetLayout {
  containerHeight: number;
  headerHeight: number;
  topInset: number;
  restingFraction: number;
}

export function getSnapHeights({
  containerHeight,
  headerHeight,
  topInset,
  restingFraction,
}: SheetLayout): SnapHeights {
  const expanded = Math.max(containerHeight - topInset, 0);
  const collapsed = Math.min(headerHeight, expanded);
  const resting = clamp(Math.round(containerHeight * restingFraction), collapsed, expanded);
  return { collapsed, resting, expanded };
}

/** `upwardVelocity` is in points per second. */
export function chooseSnap(
  heights: SnapHeights,
  releaseHeight: number,
  upwardVelocity: number,
): SheetSnap {
  const projectedHeight = releaseHeight + upwardVelocity * FLING_SECONDS;
  const getDistance = (snap: SheetSnap): number => Math.abs(heights[snap] - projectedHeight);
  return SHEET_SNAPS.reduce((nearest, snap) =>
    getDistance(snap) < getDistance(nearest) ? snap : nearest,
  );
}

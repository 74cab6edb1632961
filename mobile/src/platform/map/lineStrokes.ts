import type { ColorName } from '@/theme';

/** The casing, then the line above it. */
export const LINE_STROKES: readonly { colorName: ColorName; width: number }[] = [
  { colorName: 'actionMuted', width: 10 },
  { colorName: 'action', width: 5 },
];

import type { ScaledSize } from 'react-native';

import type { ChartRowText } from '@/domain/chartText';
import { sizes, spacing, type TextVariant, typography } from '@/theme';

// Widths are estimated rather than measured, so that the first frame already has its final layout.

/** Barlow's widest average over digits and dates, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.5;
/** The speed column is as wide as its heading at least. */
const WIDEST_SPEED_HEADING = 'km/h ';

export const MAX_BAR_LABEL_SCALE = 1.4;
export const TABLE_ROW_PADDING = spacing.md;

type Viewport = Pick<ScaledSize, 'width' | 'fontScale'>;

export interface TableLayout {
  /** The relative widths of the speed, total, start, destination and difference columns. */
  columnWidths: number[];
  /** The columns do not fit side by side, so the arrivals take a second line. */
  isStacked: boolean;
}

export interface BarLabelLayout {
  /** 1 labels every bar, 2 every second bar, and so on. */
  interval: number;
  width: number;
}

function estimateWidestText(texts: string[], variant: TextVariant): number {
  const characterCount = Math.max(...texts.map((text) => text.length));
  return characterCount * typography[variant].fontSize * CHARACTER_WIDTH_EM;
}

function getCardWidth({ width }: Viewport): number {
  return Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
}

export function getTableLayout(rows: ChartRowText[], viewport: Viewport): TableLayout {
  const columnWidths = [
    estimateWidestText([WIDEST_SPEED_HEADING, ...rows.map((row) => row.speed)], 'label'),
    estimateWidestText(
      rows.map((row) => row.total),
      'label',
    ),
    estimateWidestText(
      rows.map((row) => row.start.date),
      'hint',
    ),
    estimateWidestText(
      rows.map((row) => row.destination.date),
      'hint',
    ),
    estimateWidestText(
      rows.map((row) => row.difference),
      'label',
    ),
  ].map((textWidth) => textWidth * viewport.fontScale + spacing.xs);
  const rowWidth = columnWidths.reduce((sum, width) => sum + width, 2 * TABLE_ROW_PADDING);
  return { columnWidths, isStacked: rowWidth > getCardWidth(viewport) };
}

export function getBarLabelLayout(rows: ChartRowText[], viewport: Viewport): BarLabelLayout {
  const barWidth = (getCardWidth(viewport) - 2 * spacing.lg) / rows.length;
  const labels = rows.flatMap((row) => [row.speed, row.total]);
  const scale = Math.min(viewport.fontScale, MAX_BAR_LABEL_SCALE);
  const interval = Math.ceil((estimateWidestText(labels, 'hint') * scale) / barWidth);
  return { interval, width: interval * barWidth + spacing.sm };
}

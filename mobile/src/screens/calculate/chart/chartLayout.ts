import type { ScaledSize } from 'react-native';

import type { ChartRowText } from '@/domain/chartText';
import { sizes, spacing, typography } from '@/theme';

// Widths come from Barlow's metrics rather than from onLayout, so that the first frame already has
// its final layout. Each is a multiple of the font size.
const DIGIT_EM = 0.55;
const SEPARATOR_EM = 0.36;
/** "Wed, Aug 24". */
const WIDEST_DATE_EM = 5.45;
/** "km/h". */
const WIDEST_SPEED_HEADING_EM = 2.35;

export const MAX_BAR_LABEL_SCALE = 1.4;
export const TABLE_ROW_PADDING = spacing.md;

type Viewport = Pick<ScaledSize, 'width' | 'fontScale'>;

export interface TableLayout {
  /** The relative widths of the cells on a row's first line. */
  columnWidths: number[];
  /** The columns do not fit side by side, so the arrivals take a second line. */
  isStacked: boolean;
}

/** The widest of `texts`, which hold digits, signs, colons and decimal points. */
function estimateWidthEm(texts: string[]): number {
  const widths = texts.map((text) => {
    const digitCount = text.replace(/[.:]/g, '').length;
    return digitCount * DIGIT_EM + (text.length - digitCount) * SEPARATOR_EM;
  });
  return Math.max(...widths);
}

function getCardWidth({ width }: Viewport): number {
  return Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
}

export function getTableLayout(rows: ChartRowText[], viewport: Viewport): TableLayout {
  const valueSize = typography.label.fontSize * viewport.fontScale;
  const hintSize = typography.hint.fontSize * viewport.fontScale;
  const estimateColumn = (column: 'speed' | 'total' | 'difference'): number =>
    estimateWidthEm(rows.map((row) => row[column])) * valueSize;
  const speed = Math.max(estimateColumn('speed'), WIDEST_SPEED_HEADING_EM * hintSize);
  const total = estimateColumn('total');
  const arrival = WIDEST_DATE_EM * hintSize;
  const difference = estimateColumn('difference');

  const textWidths = [speed, total, arrival, arrival, difference];
  const usedWidth = textWidths.reduce((sum, width) => sum + width, 2 * TABLE_ROW_PADDING);
  const gap = (getCardWidth(viewport) - usedWidth) / (textWidths.length - 1);
  if (gap < spacing.xs) return { columnWidths: [speed, total, difference], isStacked: true };
  return {
    columnWidths: textWidths.map((width, index) => (index === 0 ? width : gap + width)),
    isStacked: false,
  };
}

/** 1 if `labels` fit one to a bar, 2 if only every second bar can have one, and so on. */
export function getBarLabelInterval(labels: string[], viewport: Viewport): number {
  const barWidth = (getCardWidth(viewport) - 2 * spacing.lg) / labels.length;
  const fontSize = typography.hint.fontSize * Math.min(viewport.fontScale, MAX_BAR_LABEL_SCALE);
  return Math.ceil((estimateWidthEm(labels) * fontSize) / barWidth);
}

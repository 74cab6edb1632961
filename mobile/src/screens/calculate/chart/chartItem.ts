import type { ChartRowText } from '@/domain/chartText';
import type { ChartRow } from '@/domain/tripRecords';
import type { DistanceUnit } from '@/domain/units';

/** One speed, as its bar and its table row show it. */
export interface ChartItem {
  row: ChartRow;
  text: ChartRowText;
  isBase: boolean;
}

/** The props of the bar chart and of the table. */
export interface ChartViewProps {
  items: ChartItem[];
  unit: DistanceUnit;
  selectedRow: ChartRow | undefined;
  /** The row whose arrival is the closest to the actual arrival. */
  closestRow: ChartRow | undefined;
  onSelect: (speed: number) => void;
}

/** The props of one bar and of one table row. */
export interface ChartItemProps extends Pick<ChartViewProps, 'unit' | 'onSelect'> {
  item: ChartItem;
  isSelected: boolean;
  isClosest: boolean;
}

import type { ChartRowText } from '@/domain/chartText';
import type { ChartRow } from '@/domain/tripRecords';
import type { DistanceUnit } from '@/domain/units';

/** One speed, as its bar and its table row show it. */
export interface ChartItem {
  row: ChartRow;
  text: ChartRowText;
  isBase: boolean;
  isSelected: boolean;
  /** Its arrival is the closest to the actual arrival. */
  isClosest: boolean;
}

export interface ChartItemsProps {
  items: ChartItem[];
  unit: DistanceUnit;
  onSelect: (speed: number) => void;
}

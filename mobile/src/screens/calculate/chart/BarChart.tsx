import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartBar } from './ChartBar';
import type { ChartViewProps } from './chartItem';
import { getBarLabelInterval } from './chartLayout';

export function BarChart({
  items,
  unit,
  selectedRow,
  closestRow,
  onSelect,
}: ChartViewProps): ReactElement {
  const viewport = useWindowDimensions();
  const totalInterval = getBarLabelInterval(
    items.map((item) => item.text.total),
    viewport,
  );
  const speedInterval = getBarLabelInterval(
    items.map((item) => item.text.speed),
    viewport,
  );
  const longestMin = Math.max(1, ...items.map((item) => item.row.totalMin));
  const selectedIndex = items.findIndex((item) => item.row === selectedRow);
  return (
    <View role="radiogroup" aria-label="Total time by speed" style={styles.bars}>
      {items.map((item, index) => (
        <ChartBar
          key={index}
          item={item}
          unit={unit}
          isSelected={item.row === selectedRow}
          isClosest={item.row === closestRow}
          heightFraction={item.row.totalMin / longestMin}
          hasTotalLabel={(index - selectedIndex) % totalInterval === 0}
          hasSpeedLabel={(index - selectedIndex) % speedInterval === 0}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'row' } });

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Table } from 'react-native-table-component';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPEED_LABELS } from '@/domain/units';
import { spacing } from '@/theme';

import type { ChartViewProps } from './chartItem';
import { getTableLayout, TABLE_ROW_PADDING } from './chartLayout';
import { ChartTableRow } from './ChartTableRow';
import { TableCells } from './TableCells';

function renderHeading(heading: string): ReactElement {
  return (
    <AppText variant="hint" color="hint">
      {heading}
    </AppText>
  );
}

export function ChartTable({
  items,
  unit,
  selectedRow,
  closestRow,
  onSelect,
}: ChartViewProps): ReactElement {
  const viewport = useWindowDimensions();
  const layout = useMemo(
    () =>
      getTableLayout(
        items.map((item) => item.text),
        viewport,
      ),
    [items, viewport],
  );
  return (
    <Card role="radiogroup" aria-label="Arrival by speed" style={styles.card}>
      {/* Each row's accessible name includes the headings. */}
      <View aria-hidden style={styles.headings}>
        <TableCells
          layout={layout}
          speed={renderHeading(SPEED_LABELS[unit])}
          total={renderHeading('Total')}
          start={renderHeading('Start zone')}
          destination={renderHeading('Destination')}
          difference={renderHeading('Diff.')}
        />
      </View>
      <Table>
        {items.map((item, index) => (
          <ChartTableRow
            key={index}
            item={item}
            unit={unit}
            isSelected={item.row === selectedRow}
            isClosest={item.row === closestRow}
            layout={layout}
            onSelect={onSelect}
          />
        ))}
      </Table>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.md },
  headings: { paddingHorizontal: TABLE_ROW_PADDING },
});

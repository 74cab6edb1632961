import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row as TableRow } from 'react-native-table-component';

import type { ChartRowText } from '@/domain/chartText';

import type { TableLayout } from './chartLayout';

interface TableCellsProps extends Record<keyof ChartRowText, ReactElement> {
  layout: TableLayout;
}

/** The first cell of a line is aligned to the left, and the others to the right. */
function alignCells(cells: ReactElement[]): ReactElement[] {
  return cells.map((cell, index) => (
    <View key={index} style={index > 0 && styles.rightAligned}>
      {cell}
    </View>
  ));
}

/** The five cells of the headings or of one speed, on one line or two. */
export function TableCells({
  layout,
  speed,
  total,
  start,
  destination,
  difference,
}: TableCellsProps): ReactElement {
  if (layout.isStacked) {
    return (
      <>
        <TableRow data={alignCells([speed, total, difference])} />
        <TableRow data={alignCells([start, destination])} />
      </>
    );
  }
  return (
    <TableRow
      data={alignCells([speed, total, start, destination, difference])}
      flexArr={layout.columnWidths}
    />
  );
}

const styles = StyleSheet.create({ rightAligned: { alignItems: 'flex-end' } });

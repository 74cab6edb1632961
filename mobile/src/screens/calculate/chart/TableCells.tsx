import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cell, TableWrapper } from 'react-native-table-component';

import type { ChartRowText } from '@/domain/chartText';

import type { TableLayout } from './chartLayout';

interface TableCellsProps extends Record<keyof ChartRowText, ReactElement> {
  layout: TableLayout;
}

/** Without `widths`, the cells are equally wide. */
function renderLine(cells: ReactElement[], widths: number[] = []): ReactElement {
  return (
    <TableWrapper style={styles.line}>
      {cells.map((cell, index) => (
        <Cell
          key={index}
          data={cell}
          flex={widths[index] ?? 1}
          style={index > 0 ? styles.rightAligned : undefined}
        />
      ))}
    </TableWrapper>
  );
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
  if (!layout.isStacked) {
    return renderLine([speed, total, start, destination, difference], layout.columnWidths);
  }
  return (
    <>
      {renderLine([speed, total, difference], layout.columnWidths)}
      {renderLine([start, destination])}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  rightAligned: { alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Row } from '@/components/Row';
import { type ColorName, spacing, type TextVariant } from '@/theme';

import type { GuideTableData } from './guide';

const MAX_TEXT_SCALE = 1.4;

function renderCells(cells: string[], variant: TextVariant, color: ColorName): ReactElement[] {
  return cells.map((cell, index) => (
    <AppText
      key={index}
      variant={variant}
      color={color}
      tabular
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={index === 0 ? styles.nameCell : styles.valueCell}
    >
      {cell}
    </AppText>
  ));
}

export function GuideTable({ headings, rows, totalRow }: GuideTableData): ReactElement {
  // A phone's screen reader has no table navigation, so each row is read with its headings.
  const renderRow = (cells: string[], variant: TextVariant, color: ColorName): ReactElement => (
    <Row
      key={cells[0]}
      accessible
      role="group"
      aria-label={cells.map((cell, index) => `${headings[index]}: ${cell}`).join(', ')}
      style={styles.row}
    >
      {renderCells(cells, variant, color)}
    </Row>
  );
  return (
    <ListGroup>
      <Row aria-hidden style={styles.row}>
        {renderCells(headings, 'strongHint', 'hint')}
      </Row>
      {rows.map((cells) => renderRow(cells, 'body', 'text'))}
      {totalRow && renderRow(totalRow, 'strong', 'action')}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  nameCell: { flex: 2.2 },
  valueCell: { flex: 1, textAlign: 'right' },
});

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { ArrivalText } from '@/domain/chartText';
import { describeDuration } from '@/domain/duration';
import { formatSpeed } from '@/domain/quantityFormat';
import { type ColorName, createStyleHook, sizes, spacing } from '@/theme';

import type { ChartItemProps } from './chartItem';
import { TABLE_ROW_PADDING, type TableLayout } from './chartLayout';
import { TableCells } from './TableCells';

interface ChartTableRowProps extends ChartItemProps {
  layout: TableLayout;
}

function getAccessibleName({
  item: { row, text, isBase },
  unit,
  isClosest,
}: ChartItemProps): string {
  const difference = `${describeDuration(row.deltaMin)} ${row.deltaMin < 0 ? 'earlier' : 'later'}`;
  return [
    formatSpeed(row.speed, unit),
    isBase ? 'your plan' : difference,
    `total ${describeDuration(row.totalMin)}`,
    `start zone ${text.start.date} ${text.start.time}`,
    `destination ${text.destination.date} ${text.destination.time}`,
    ...(isClosest ? ['closest to your arrival'] : []),
  ].join('; ');
}

function getDifferenceColor(deltaMin: number): ColorName {
  if (deltaMin === 0) return 'label';
  return deltaMin > 0 ? 'lost' : 'saved';
}

function renderValue(value: string, color?: ColorName): ReactElement {
  return (
    <AppText variant="label" color={color} tabular>
      {value}
    </AppText>
  );
}

function renderArrival({ time, date }: ArrivalText, textAlign: 'left' | 'right'): ReactElement {
  return (
    <>
      {renderValue(time)}
      <AppText variant="hint" color="hint" style={{ textAlign }}>
        {date}
      </AppText>
    </>
  );
}

export const ChartTableRow = memo(function ChartTableRow(props: ChartTableRowProps): ReactElement {
  const styles = useStyles();
  const { item, layout, isSelected, isClosest, onSelect } = props;
  const { row, text, isBase } = item;
  return (
    <Touchable
      role="radio"
      aria-label={getAccessibleName(props)}
      aria-checked={isSelected}
      onPress={() => onSelect(row.speed)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelected && <View style={styles.selectionMarker} />}
      <TableCells
        layout={layout}
        speed={
          <>
            {renderValue(text.speed)}
            {isBase && (
              <AppText variant="strongHint" color="action">
                Plan
              </AppText>
            )}
          </>
        }
        total={renderValue(text.total)}
        start={renderArrival(text.start, layout.isStacked ? 'left' : 'right')}
        destination={renderArrival(text.destination, 'right')}
        difference={renderValue(text.difference, getDifferenceColor(row.deltaMin))}
      />
      {isClosest && (
        <Row>
          <Icon name="flag" size={sizes.smallIcon} />
          <AppText variant="strongHint" color="action" style={styles.closestLabel}>
            Closest to your arrival
          </AppText>
        </Row>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    alignItems: 'stretch',
    paddingHorizontal: TABLE_ROW_PADDING,
    paddingVertical: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.hairline,
  },
  selected: { backgroundColor: colors.actionTint },
  selectionMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.action,
  },
  closestLabel: { flex: 1 },
}));

import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { describeDuration } from '@/domain/duration';
import { formatSpeed } from '@/domain/quantityFormat';
import { sizes, spacing, useTheme } from '@/theme';

import type { ChartItemProps } from './chartItem';
import { MAX_BAR_LABEL_SCALE } from './chartLayout';

const MIN_HEIGHT = 2;
const MAX_HEIGHT = 124;
const CORNER_RADIUS = 6;

interface ChartBarProps extends ChartItemProps {
  /** Of the tallest bar's height, from 0 to 1. */
  heightFraction: number;
  hasTotalLabel: boolean;
  hasSpeedLabel: boolean;
}

export const ChartBar = memo(function ChartBar({
  item: { row, text, isBase },
  isSelected,
  isClosest,
  unit,
  heightFraction,
  hasTotalLabel,
  hasSpeedLabel,
  onSelect,
}: ChartBarProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.max(Math.round(heightFraction * MAX_HEIGHT), MIN_HEIGHT);
  const renderLabel = (label: string, style?: StyleProp<TextStyle>): ReactElement => (
    <AppText
      variant={isSelected ? 'strongHint' : 'hint'}
      color={isSelected ? 'text' : 'label'}
      centered
      maxFontSizeMultiplier={MAX_BAR_LABEL_SCALE}
      style={[styles.label, style]}
    >
      {label}
    </AppText>
  );
  return (
    <Touchable
      role="radio"
      aria-label={`${formatSpeed(row.speed, unit)}: ${describeDuration(row.totalMin)}`}
      aria-checked={isSelected}
      onPress={() => onSelect(row.speed)}
      style={styles.column}
    >
      {isClosest && <Icon name="flag" size={sizes.smallIcon} />}
      {isBase && renderLabel('Plan', { color: colors.action })}
      {renderLabel(text.total, !hasTotalLabel && styles.hidden)}
      <View style={styles.bar}>
        {/* The rectangle overflows the canvas, so that only its top corners are round. */}
        <Svg width="100%" height={height}>
          <Rect
            width="100%"
            height={height + CORNER_RADIUS}
            rx={CORNER_RADIUS}
            fill={isSelected ? colors.action : colors.actionMuted}
          />
        </Svg>
      </View>
      {renderLabel(text.speed, !hasSpeedLabel && styles.hidden)}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Nine bars cannot each be 44 wide; the table's rows are the full-size targets.
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: spacing.xs / 2 },
  bar: { alignSelf: 'stretch', marginHorizontal: spacing.xs / 2, pointerEvents: 'none' },
  // A label may be wider than its bar.
  label: { alignSelf: 'stretch', marginHorizontal: -spacing.xl, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});

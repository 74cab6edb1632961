import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
const MIN_SEGMENT_WIDTH = 56;
const MAX_LABEL_SCALE = 1.4;

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onChange(segment.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[StyleSheet.absoluteFill, styles.thumb]} />}
            <AppText
              variant="label"
              color={isSelected ? 'action' : 'label'}
              centered
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.hairline },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_SEGMENT_WIDTH,
    paddingHorizontal: spacing.sm,
  },
  thumb: {
    margin: THUMB_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.card,
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '@/theme';

import { AppText } from './AppText';

const NO_BREAK_SPACE = '\u00a0';
const MAX_DIGIT_SCALE = 1.2;
/** The most characters that fit a 320-point screen at the sign's type size. */
const MAX_LARGE_VALUE_LENGTH = 7;

export interface SignFigureProps {
  /** "There by". */
  lead: string;
  value: string;
  /** Follows the value in smaller type: "PM", "MPG". */
  suffix?: string | null;
  caption: string;
  'aria-label': string;
  size?: 'large' | 'small';
}

/** The headline of a guide sign, read out as one item. */
export function SignFigure({
  lead,
  value,
  suffix,
  caption,
  'aria-label': label,
  size = 'large',
}: SignFigureProps): ReactElement {
  const captionVariant = size === 'large' ? 'body' : 'hint';
  const isValueLarge = size === 'large' && value.length <= MAX_LARGE_VALUE_LENGTH;
  return (
    <View accessible role="group" aria-label={label}>
      <AppText variant={captionVariant} color="onSign">
        {lead}
      </AppText>
      <AppText
        variant={isValueLarge ? 'sign' : 'title'}
        color="onSign"
        maxFontSizeMultiplier={MAX_DIGIT_SCALE}
        style={size === 'large' && styles.largeLine}
      >
        {value}
        {suffix && (
          <AppText
            variant={isValueLarge ? 'title' : 'heading'}
            color="onSign"
          >{` ${suffix.replaceAll(' ', NO_BREAK_SPACE)}`}</AppText>
        )}
      </AppText>
      <AppText variant={captionVariant} color="onSign">
        {caption}
      </AppText>
    </View>
  );
}

// The sign keeps its height when a long value drops to the smaller type.
const styles = StyleSheet.create({ largeLine: { lineHeight: typography.sign.lineHeight } });

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ClockReading } from '@/domain/clock';
import { formatDate, formatDateTime, getTimeParts } from '@/domain/clockFormat';
import type { DeviceLocale } from '@/domain/locale';

import { AppText } from './AppText';

const MAX_DIGIT_SCALE = 1.2;

interface SignTimeProps {
  /** "There by". */
  lead: string;
  reading: ClockReading;
  /** "destination time". */
  zoneLabel: string;
  locale: DeviceLocale;
  size?: 'large' | 'small';
}

/** The headline time on a guide sign. */
export function SignTime({
  lead,
  reading,
  zoneLabel,
  locale,
  size = 'large',
}: SignTimeProps): ReactElement {
  const { digits, period } = getTimeParts(reading, locale);
  const isLarge = size === 'large';
  const captionVariant = isLarge ? 'body' : 'hint';
  return (
    <View
      accessible
      role="group"
      aria-label={`${lead} ${formatDateTime(reading, locale)}, ${zoneLabel}`}
    >
      <AppText variant={captionVariant} color="onSign">
        {lead}
      </AppText>
      <AppText
        variant={isLarge ? 'sign' : 'title'}
        color="onSign"
        maxFontSizeMultiplier={MAX_DIGIT_SCALE}
      >
        {digits}
        {period && (
          <AppText variant={isLarge ? 'title' : 'heading'} color="onSign">{` ${period}`}</AppText>
        )}
      </AppText>
      <AppText
        variant={captionVariant}
        color="onSign"
      >{`${formatDate(reading, locale)} · ${zoneLabel}`}</AppText>
    </View>
  );
}

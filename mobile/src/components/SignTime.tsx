import type { ReactElement } from 'react';

import type { ClockReading } from '@/domain/clock';
import { formatDate, formatDateTime, getTimeParts } from '@/domain/clockFormat';
import type { DeviceLocale } from '@/domain/locale';

import { SignFigure } from './SignFigure';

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
  return (
    <SignFigure
      lead={lead}
      value={digits}
      suffix={period}
      caption={`${formatDate(reading, locale)} · ${zoneLabel}`}
      aria-label={`${lead} ${formatDateTime(reading, locale)}, ${zoneLabel}`}
      size={size}
    />
  );
}

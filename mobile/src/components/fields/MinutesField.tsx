import type { ReactElement } from 'react';

import { describeDuration, MINUTES_PER_HOUR } from '@/domain/duration';

import { AppText } from '../AppText';
import { NumberField, type NumberFieldProps } from './NumberField';

/** A duration in minutes. An hour or more is echoed in hours. */
export function MinutesField(
  fieldProps: Omit<NumberFieldProps, 'unit' | 'accessory'>,
): ReactElement {
  const minutes = Number(fieldProps.value);
  const echo = minutes >= MINUTES_PER_HOUR ? describeDuration(minutes) : null;
  return (
    <NumberField
      {...fieldProps}
      unit="min"
      accessory={
        echo !== null && (
          <AppText variant="hint" color="hint">
            {echo}
          </AppText>
        )
      }
      keypadDetails={echo === null ? [] : [echo]}
    />
  );
}

import type { ReactElement } from 'react';

import { AppText } from '../AppText';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.75;

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

export function LengthCounter({ length, maxLength }: LengthCounterProps): ReactElement | null {
  if (length < maxLength * COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="hint" color={length > maxLength ? 'error' : 'hint'} tabular>
      {length} of {maxLength}
    </AppText>
  );
}

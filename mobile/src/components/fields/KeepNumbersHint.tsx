import type { ReactElement } from 'react';

import { FieldHint } from './FieldHint';

interface KeepNumbersHintProps {
  unitLabel: string;
  onKeep: () => void;
}

/** After a unit toggle, offers to relabel the typed numbers instead of converting them. */
export function KeepNumbersHint({ unitLabel, onKeep }: KeepNumbersHintProps): ReactElement {
  return (
    <FieldHint action={{ label: 'Keep my numbers', onPress: onKeep }}>
      Converted to {unitLabel}.
    </FieldHint>
  );
}

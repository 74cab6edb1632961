import type { ReactElement } from 'react';

import { KeepNumbersHint } from '@/components/fields/KeepNumbersHint';
import { isConverted, type MeasureField } from '@/domain/tripDraft';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { numbersKept, selectDraft, selectToggledFields } from '@/store/tripSlice';

interface ConversionHintProps {
  field: MeasureField;
  unitLabel: string;
}

/** Offers to relabel instead, under the first field that the last unit toggle converted. */
export function ConversionHint({ field, unitLabel }: ConversionHintProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const firstConvertedField = useAppSelector((state) =>
    selectToggledFields(state).find((toggledField) =>
      isConverted(selectDraft(state), toggledField),
    ),
  );
  if (firstConvertedField !== field) return null;
  return <KeepNumbersHint unitLabel={unitLabel} onKeep={() => dispatch(numbersKept())} />;
}

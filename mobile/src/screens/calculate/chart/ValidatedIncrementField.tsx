import { type ReactElement, useState } from 'react';

import { validateChartIncrement } from '@/domain/fieldRules';
import type { DistanceUnit } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { chartIncrementTyped } from '@/store/tripSlice';

import { ChartIncrementField } from '../ChartIncrementField';

/** Keeps an invalid increment out of the trip, which would otherwise lose its result. */
export function ValidatedIncrementField({ unit }: { unit: DistanceUnit }): ReactElement {
  const dispatch = useAppDispatch();
  const [invalidEntry, setInvalidEntry] = useState<{ text: string; message: string }>();

  function changeText(text: string): void {
    const error = validateChartIncrement(text, unit);
    setInvalidEntry(error && { text, message: error.message });
    if (!error) dispatch(chartIncrementTyped(text));
  }

  return (
    <ChartIncrementField
      value={invalidEntry?.text}
      error={invalidEntry?.message}
      onChangeText={changeText}
    />
  );
}

import type { UnknownAction } from '@reduxjs/toolkit';
import { type Dispatch, useReducer } from 'react';

import { getShownText, isConverted, type MeasureField, type TripDraft } from '@/domain/tripDraft';
import { useAppSelector } from '@/hooks/useAppStore';
import { measureTyped, selectDraft, tripSlice } from '@/store/tripSlice';

export interface TripCopy {
  draft: TripDraft;
  /** Takes the trip slice's actions, and changes only the copy. */
  dispatchToCopy: Dispatch<UnknownAction>;
  bindMeasure: (field: MeasureField) => { value: string; onChangeText: (text: string) => void };
  /** Whether the last unit toggle converted `field`. */
  wasConverted: (field: MeasureField) => boolean;
}

/** A local copy of the trip as it was when the screen opened, under the Calculator's own rules. */
export function useTripCopy(overrides: Partial<TripDraft> = {}): TripCopy {
  const currentDraft = useAppSelector(selectDraft);
  const [{ draft, toggledFields }, dispatchToCopy] = useReducer(tripSlice.reducer, {
    ...tripSlice.getInitialState(),
    draft: { ...currentDraft, ...overrides },
  });
  return {
    draft,
    dispatchToCopy,
    bindMeasure: (field) => ({
      value: getShownText(draft, field),
      onChangeText: (text) => dispatchToCopy(measureTyped({ field, text })),
    }),
    wasConverted: (field) => toggledFields.includes(field) && isConverted(draft, field),
  };
}

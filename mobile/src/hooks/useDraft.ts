import type { TripDraft } from '@/domain/tripDraft';
import { selectDraft } from '@/store/tripSlice';

import { useAppSelector } from './useAppStore';

/** Subscribes to one part of the trip, so that a keystroke re-renders only what it changes. */
export function useDraft<Selected>(select: (draft: TripDraft) => Selected): Selected {
  return useAppSelector((state) => select(selectDraft(state)));
}

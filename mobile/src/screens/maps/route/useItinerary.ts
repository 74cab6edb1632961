import { useMemo } from 'react';

import { createItinerary, type Itinerary } from '@/domain/itinerary';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectRoute } from '@/store/routeSlice';
import { selectDeviceClock } from '@/store/tripSelectors';
import { selectDraft } from '@/store/tripSlice';

/** The pane's only subscription to the trip. It is paused while the map is hidden. */
export function useItinerary(): Itinerary | null {
  const route = useFocusedSelector(selectRoute);
  const draft = useFocusedSelector(selectDraft);
  const clock = useFocusedSelector(selectDeviceClock);
  return useMemo(() => route && createItinerary(route, draft, clock), [route, draft, clock]);
}

import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { calculateSpeedEffect } from '@/domain/speedEntry';
import { getArrivalInstant } from '@/domain/trip';
import { type DeviceClock, resolveTrip, toTripInput } from '@/domain/tripResolution';
import { describeSuggestedOffset, suggestOffsetHours } from '@/domain/zoneOffset';

import { selectLocale, selectNow } from './deviceSlice';
import { selectDraft } from './tripSlice';

export const selectDeviceClock = createSelector(
  [selectNow, selectLocale],
  (now, { timeZone }): DeviceClock => ({ now, timeZone }),
  // The default cache would keep an entry for every minute that the app has been open.
  { memoize: lruMemoize },
);

/** The trip's input and result, or `null` while the draft is invalid. */
export const selectCalculatedTrip = createSelector([selectDraft, selectDeviceClock], resolveTrip);

/** Available for an invalid draft too, with 0 for its blank fields. */
export const selectTripInput = createSelector(
  [selectCalculatedTrip, selectDraft, selectDeviceClock],
  (trip, draft, clock) => trip?.input ?? toTripInput(draft, clock),
);

export const selectSpeedEffect = createSelector([selectDraft], calculateSpeedEffect);

/** The route's time zone offset, at the arrival or, until there is one, at the departure. */
export const selectOffsetSuggestion = createSelector(
  [selectDraft, selectCalculatedTrip, selectTripInput],
  ({ route }, trip, input) => {
    if (!route) return null;
    const instant = trip ? getArrivalInstant(trip) : Date.parse(input.departure);
    return {
      hours: suggestOffsetHours(route, instant),
      description: describeSuggestedOffset(route, instant),
    };
  },
);

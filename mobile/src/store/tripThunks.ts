import { getMinutesBetween } from '@/domain/clock';
import { getPlanningZone, PIN_EXPIRY_MINUTES } from '@/domain/departure';
import { getArrivalInstant } from '@/domain/trip';
import { createTripDraft } from '@/domain/tripDraft';

import type { AppThunk } from './appThunk';
import { selectSettings } from './defaultsSlice';
import { deviceRead, selectLocale, selectNow } from './deviceSlice';
import { selectCalculatedTrip } from './tripSelectors';
import { departureChanged, selectDraft, tripLoaded } from './tripSlice';

/** Reads the clock and locale, and returns an expired pinned departure to live. */
export function syncWithDevice(): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(deviceRead({ now: Date.now(), locale: services.getLocale() }));
    const state = getState();
    const { departure } = selectDraft(state);
    if (departure.mode !== 'pinned') return;

    // A half-typed field may shorten the trip for a moment, so the later arrival counts.
    const trip = selectCalculatedTrip(state);
    const arrival = Math.max(departure.arrival, trip ? getArrivalInstant(trip) : 0);
    if (getMinutesBetween(arrival, selectNow(state)) >= PIN_EXPIRY_MINUTES) {
      dispatch(departureChanged({ mode: 'now' }));
    }
  };
}

/** Fixes a live "now" at the current minute, so that later edits do not move the departure. */
export function pinDeparture(): AppThunk {
  return (dispatch, getState) => {
    dispatch(syncWithDevice());
    const state = getState();
    const { departure } = selectDraft(state);
    const trip = selectCalculatedTrip(state);
    if (!trip || departure.mode === 'picked') return;
    dispatch(
      departureChanged({
        mode: 'pinned',
        instant: Date.parse(trip.input.departure),
        zone: getPlanningZone(departure, selectLocale(state).timeZone),
        arrival: getArrivalInstant(trip),
      }),
    );
  };
}

/** Clears the trip and keeps the car's fuel economy and price. */
export function startNewTrip(): AppThunk {
  return (dispatch, getState) => {
    const { economyUnit, fuelEconomy, priceUnit, fuelPrice } = selectDraft(getState());
    const blankDraft = createTripDraft(selectSettings(getState()), economyUnit);
    dispatch(tripLoaded({ ...blankDraft, fuelEconomy, priceUnit, fuelPrice }));
  };
}

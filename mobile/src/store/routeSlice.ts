import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@thereby/contract';

import {
  type AddressEntries,
  createEndpoint,
  getSavedLocation,
  type SavedAddresses,
  toAddressEntries,
  toSavedAddresses,
  toSavedLabel,
} from '@/domain/addresses';
import type { RouteEstimate } from '@/domain/route';
import { MAX_POSITION_AGE_MS } from '@/services/location';

import { deviceRead } from './deviceSlice';

export interface RouteState {
  savedAddresses: SavedAddresses | null;
  /** The route between the saved addresses, once it has been requested in this run of the app. */
  estimate: RouteEstimate | null;
  /** Counts estimates from every screen, so that only the latest one's reply is kept. */
  requestCount: number;
  /** Shown instead of the saved addresses the next time that Distance opens. */
  prefilledEntries: Partial<AddressEntries>;
}

const initialState: RouteState = {
  savedAddresses: null,
  estimate: null,
  requestCount: 0,
  prefilledEntries: {},
};

export const routeSlice = createSlice({
  name: 'route',
  initialState,
  reducers: {
    addressesLoaded(state, { payload }: PayloadAction<SavedAddresses | null>) {
      state.savedAddresses = payload;
    },
    routeRequested(state) {
      state.requestCount += 1;
    },
    routeEstimated(state, { payload }: PayloadAction<RouteEstimate>) {
      state.estimate = payload;
      state.savedAddresses = toSavedAddresses(payload.endpoints, payload.fetchedAt);
    },
    routeRestored(state, { payload }: PayloadAction<RouteEstimate>) {
      state.estimate ??= payload;
    },
    directionsRequested(
      state,
      { payload: { name, lat, lon } }: PayloadAction<Pick<Place, 'name' | 'lat' | 'lon'>>,
    ) {
      state.prefilledEntries = { end: createEndpoint(name, { lat, lon }) };
    },
    addressesPrefilled(state, { payload }: PayloadAction<Partial<AddressEntries>>) {
      state.prefilledEntries = payload;
    },
  },
  extraReducers(builder) {
    // The route can stay in memory for days, long after "My location" was true.
    builder.addCase(deviceRead, ({ estimate }, { payload: { now } }) => {
      if (!estimate || now - Date.parse(estimate.fetchedAt) <= MAX_POSITION_AGE_MS) return;
      for (const endpoint of Object.values(estimate.endpoints)) {
        endpoint.text = toSavedLabel(endpoint.text);
        endpoint.location.label = toSavedLabel(endpoint.location.label);
      }
    });
  },
  selectors: {
    selectSavedAddresses: (state) => state.savedAddresses,
    selectRoute: (state) => state.estimate,
    selectRouteRequestCount: (state) => state.requestCount,
    selectPrefilledEntries: (state) => state.prefilledEntries,
  },
});

export const {
  addressesLoaded,
  routeRequested,
  routeEstimated,
  routeRestored,
  directionsRequested,
  addressesPrefilled,
} = routeSlice.actions;
export const {
  selectSavedAddresses,
  selectRoute,
  selectRouteRequestCount,
  selectPrefilledEntries,
} = routeSlice.selectors;

export const selectSavedEntries = createSelector([selectSavedAddresses], toAddressEntries);

export const selectSavedStart = createSelector([selectSavedAddresses], (saved) =>
  getSavedLocation(saved, 'start'),
);

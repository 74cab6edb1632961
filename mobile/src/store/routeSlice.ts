import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@thereby/contract';

import {
  type AddressEntries,
  createEndpoint,
  getSavedLocation,
  type SavedAddresses,
  toAddressEntries,
  toSavedAddresses,
} from '@/domain/addresses';
import type { RouteEstimate } from '@/domain/route';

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

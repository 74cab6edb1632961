import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@thereby/contract';

import {
  createEndpoint,
  type Endpoint,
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
  /** Replaces the saved end address the next time that Distance opens. */
  directionsTarget: Endpoint | null;
}

const initialState: RouteState = {
  savedAddresses: null,
  estimate: null,
  requestCount: 0,
  directionsTarget: null,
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
      state.directionsTarget = createEndpoint(name, { lat, lon });
    },
    directionsOpened(state) {
      state.directionsTarget = null;
    },
  },
  selectors: {
    selectSavedAddresses: (state) => state.savedAddresses,
    selectRoute: (state) => state.estimate,
    selectRouteRequestCount: (state) => state.requestCount,
    selectDirectionsTarget: (state) => state.directionsTarget,
  },
});

export const {
  addressesLoaded,
  routeRequested,
  routeEstimated,
  routeRestored,
  directionsRequested,
  directionsOpened,
} = routeSlice.actions;
export const {
  selectSavedAddresses,
  selectRoute,
  selectRouteRequestCount,
  selectDirectionsTarget,
} = routeSlice.selectors;

export const selectSavedEntries = createSelector([selectSavedAddresses], toAddressEntries);

export const selectSavedStart = createSelector([selectSavedAddresses], (saved) =>
  getSavedLocation(saved, 'start'),
);

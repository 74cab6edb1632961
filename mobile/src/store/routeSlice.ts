import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@thereby/contract';

import { getSavedLocation, type NamedLocation, type SavedAddresses } from '@/domain/addresses';

export interface RouteState {
  savedAddresses: SavedAddresses | null;
  /** Replaces the saved end address in Distance, until that screen closes or estimates. */
  directionsTarget: NamedLocation | null;
}

const initialState: RouteState = { savedAddresses: null, directionsTarget: null };

export const routeSlice = createSlice({
  name: 'route',
  initialState,
  reducers: {
    addressesLoaded(state, { payload }: PayloadAction<SavedAddresses | null>) {
      state.savedAddresses = payload;
    },
    directionsRequested(
      state,
      { payload: { name, lat, lon } }: PayloadAction<Pick<Place, 'name' | 'lat' | 'lon'>>,
    ) {
      state.directionsTarget = { label: name, coordinate: { lat, lon } };
    },
  },
  selectors: { selectSavedAddresses: (state) => state.savedAddresses },
});

export const { addressesLoaded, directionsRequested } = routeSlice.actions;
export const { selectSavedAddresses } = routeSlice.selectors;

export const selectSavedStart = createSelector([selectSavedAddresses], (saved) =>
  getSavedLocation(saved, 'start'),
);

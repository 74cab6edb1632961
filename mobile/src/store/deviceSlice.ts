import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { truncateToMinute } from '@/domain/clock';
import type { DeviceLocale } from '@/domain/locale';

export interface DeviceState {
  /** The current minute, as an instant. */
  now: number;
  locale: DeviceLocale;
}

// loadStore reads the device before anything renders.
const initialState: DeviceState = {
  now: 0,
  locale: {
    decimalMark: '.',
    currencySymbol: '',
    measurementSystem: 'metric',
    uses24HourClock: true,
    isDayBeforeMonth: true,
    timeZone: 'UTC',
  },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead(state, { payload }: PayloadAction<DeviceState>) {
      state.now = truncateToMinute(payload.now);
      // Merged, so that an unchanged locale keeps its identity and nothing re-renders.
      Object.assign(state.locale, payload.locale);
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectLocale: (state) => state.locale,
  },
});

export const { deviceRead } = deviceSlice.actions;
export const { selectNow, selectLocale } = deviceSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createFirstRunSettings, type Settings } from '@/domain/settings';

/** The settings that a new trip starts from. */
export const defaultsSlice = createSlice({
  name: 'defaults',
  initialState: createFirstRunSettings('metric'),
  reducers: {
    settingsLoaded: (_state, { payload }: PayloadAction<Settings>) => payload,
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsLoaded, settingsChanged } = defaultsSlice.actions;
export const { selectSettings } = defaultsSlice.selectors;

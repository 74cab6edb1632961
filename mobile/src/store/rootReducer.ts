import { combineSlices } from '@reduxjs/toolkit';

import { defaultsSlice } from './defaultsSlice';
import { deviceSlice } from './deviceSlice';
import { notesSlice } from './notesSlice';
import { routeSlice } from './routeSlice';
import { toastSlice } from './toastSlice';
import { tripSlice } from './tripSlice';

export const rootReducer = combineSlices(
  defaultsSlice,
  deviceSlice,
  routeSlice,
  notesSlice,
  toastSlice,
  tripSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

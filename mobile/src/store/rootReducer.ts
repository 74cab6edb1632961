import { combineSlices } from '@reduxjs/toolkit';

import { defaultsSlice } from './defaultsSlice';
import { deviceSlice } from './deviceSlice';
import { routeSlice } from './routeSlice';
import { toastSlice } from './toastSlice';
import { tripSlice } from './tripSlice';

export const rootReducer = combineSlices(
  defaultsSlice,
  deviceSlice,
  routeSlice,
  toastSlice,
  tripSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

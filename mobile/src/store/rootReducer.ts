import { combineSlices } from '@reduxjs/toolkit';

import { defaultsSlice } from './defaultsSlice';
import { deviceSlice } from './deviceSlice';
import { toastSlice } from './toastSlice';
import { tripSlice } from './tripSlice';

export const rootReducer = combineSlices(defaultsSlice, deviceSlice, toastSlice, tripSlice);

export type RootState = ReturnType<typeof rootReducer>;

import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import type { Records } from './records';
import type { RootState } from './rootReducer';

export interface ThunkDependencies {
  services: Services;
  records: Records;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

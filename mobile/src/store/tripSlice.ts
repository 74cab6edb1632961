import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Departure } from '@/domain/departure';
import { type StopMode, type StopPlan, switchStopMode } from '@/domain/stops';
import {
  createTripDraft,
  getShownUnit,
  type MeasureField,
  relabelMeasures,
  setMeasureText,
  type TripDraft,
} from '@/domain/tripDraft';
import { getRouteDistance, type TripRoute } from '@/domain/tripRoute';

import { defaultsSlice, settingsChanged } from './defaultsSlice';

const MEASURE_FIELDS: MeasureField[] = ['distance', 'speed', 'fuelEconomy', 'fuelPrice'];

type TripUnits = Pick<TripDraft, 'distanceUnit' | 'economyUnit' | 'priceUnit'>;

export interface TripState {
  draft: TripDraft;
  /** The fields that the last unit toggle converted, until a measure is edited. */
  toggledFields: MeasureField[];
}

const initialState: TripState = {
  draft: createTripDraft(defaultsSlice.getInitialState(), 'l100km'),
  toggledFields: [],
};

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripLoaded: (_state, { payload }: PayloadAction<TripDraft>) => ({
      draft: payload,
      toggledFields: [],
    }),
    measureTyped: (state, { payload }: PayloadAction<{ field: MeasureField; text: string }>) => ({
      draft: setMeasureText(state.draft, payload.field, payload.text),
      toggledFields: [],
    }),
    unitToggled(state, { payload }: PayloadAction<Partial<TripUnits>>) {
      const draft = { ...state.draft, ...payload };
      const isToggled = (field: MeasureField): boolean =>
        getShownUnit(draft, field) !== getShownUnit(state.draft, field);
      return { draft, toggledFields: MEASURE_FIELDS.filter(isToggled) };
    },
    numbersKept: (state) => ({
      draft: relabelMeasures(state.draft, state.toggledFields),
      toggledFields: [],
    }),
    speedRereadAsKmh(state) {
      state.draft.speed.unit = 'km';
      state.toggledFields = [];
    },
    routeApplied({ draft }, { payload }: PayloadAction<TripRoute>) {
      draft.route = payload;
      draft.distance = getRouteDistance(payload);
    },
    routeDetached({ draft }) {
      draft.route = null;
    },
    departureChanged({ draft }, { payload }: PayloadAction<Departure>) {
      draft.departure = payload;
    },
    /** `null` returns to the route's suggestion. */
    offsetChanged({ draft }, { payload }: PayloadAction<number | null>) {
      draft.tzOffsetHours = payload;
    },
    stopsChanged({ draft }, { payload }: PayloadAction<Partial<StopPlan>>) {
      Object.assign(draft, payload);
    },
    stopModeSwitched({ draft }, { payload }: PayloadAction<StopMode>) {
      Object.assign(draft, switchStopMode(draft, payload));
    },
    stopMinutesTyped({ draft }, { payload }: PayloadAction<{ index: number; text: string }>) {
      draft.stopMins[payload.index] = payload.text;
    },
    chartIncrementTyped({ draft }, { payload }: PayloadAction<string>) {
      draft.chartIncrement = payload;
    },
  },
  extraReducers(builder) {
    // New defaults reach a trip that has not been started; one in progress keeps its own.
    builder.addCase(settingsChanged, ({ draft }, { payload }) => {
      if (draft.distance.text || draft.speed.text) return;
      if (payload.defaultUnit) draft.distanceUnit = payload.defaultUnit;
      if (payload.defaultIncrement) draft.chartIncrement = String(payload.defaultIncrement);
    });
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectToggledFields: (state) => state.toggledFields,
  },
});

export const {
  tripLoaded,
  measureTyped,
  unitToggled,
  numbersKept,
  speedRereadAsKmh,
  routeApplied,
  routeDetached,
  departureChanged,
  offsetChanged,
  stopsChanged,
  stopModeSwitched,
  stopMinutesTyped,
  chartIncrementTyped,
} = tripSlice.actions;
export const { selectDraft, selectToggledFields } = tripSlice.selectors;

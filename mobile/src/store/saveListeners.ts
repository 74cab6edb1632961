import type { TypedStartListening } from '@reduxjs/toolkit';

import { selectSettings } from './defaultsSlice';
import type { Records } from './records';
import type { RootState } from './rootReducer';
import { selectSavedAddresses } from './routeSlice';
import { toastShown } from './toastSlice';
import { selectTripInput } from './tripSelectors';
import { selectDraft } from './tripSlice';

export function addSaveListeners(
  startListening: TypedStartListening<RootState>,
  records: Records,
): void {
  function saveOnChange(
    description: string,
    selectWatched: (state: RootState) => unknown,
    writeRecord: (state: RootState) => Promise<void>,
  ): void {
    startListening({
      predicate: (_action, state, previousState) =>
        selectWatched(state) !== selectWatched(previousState),
      effect: (_action, api) =>
        writeRecord(api.getState()).catch(() => {
          api.dispatch(
            toastShown(`Couldn’t save ${description}. Check that your phone has free space.`),
          );
        }),
    });
  }

  saveOnChange('this trip', selectDraft, (state) =>
    records.lastTripInput.write(selectTripInput(state)),
  );
  saveOnChange('these addresses', selectSavedAddresses, async (state) => {
    const addresses = selectSavedAddresses(state);
    if (addresses) await records.savedAddresses.write(addresses);
  });
  saveOnChange('your settings', selectSettings, (state) =>
    records.settings.write(selectSettings(state)),
  );
}

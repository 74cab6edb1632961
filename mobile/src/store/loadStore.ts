import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import type { AppDispatch } from './appThunk';
import { createRecords } from './records';
import { restoreRecords } from './restoreRecords';
import { rootReducer, type RootState } from './rootReducer';
import { addSaveListeners } from './saveListeners';
import { syncWithDevice } from './tripThunks';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates a store that holds the device's records and saves each change to them. */
export async function loadStore(services: Services): Promise<AppStore> {
  const records = createRecords(services.storage);
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, records } },
        // These development checks would walk every note and route point on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  await store.dispatch(restoreRecords());
  // Added after the restore, so that opening the app writes nothing.
  addSaveListeners(listeners.startListening, records);
  store.dispatch(syncWithDevice());
  return store;
}

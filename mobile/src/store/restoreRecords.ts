import { createFirstRunSettings, FIRST_RUN_ECONOMY_UNITS } from '@/domain/settings';
import { createTripDraft } from '@/domain/tripDraft';
import { toTripDraft } from '@/domain/tripResolution';
import type { StoredRecord } from '@/services/storedRecord';

import type { AppThunk } from './appThunk';
import { settingsLoaded } from './defaultsSlice';
import { loadNotes } from './noteThunks';
import { addressesLoaded } from './routeSlice';
import { tripLoaded } from './tripSlice';

/** A failed read starts empty. The record itself protects the unread text from later writes. */
function readOrNull<T>(record: StoredRecord<T>): Promise<T | null> {
  return record.read().catch(() => null);
}

export function restoreRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records, services }) => {
    const { measurementSystem, timeZone } = services.getLocale();
    const [storedSettings, lastTripInput, savedAddresses] = await Promise.all([
      readOrNull(records.settings),
      readOrNull(records.lastTripInput),
      readOrNull(records.savedAddresses),
      dispatch(loadNotes()),
    ]);
    const settings = storedSettings ?? createFirstRunSettings(measurementSystem);
    const draft = lastTripInput
      ? toTripDraft(lastTripInput, timeZone)
      : createTripDraft(settings, FIRST_RUN_ECONOMY_UNITS[measurementSystem]);
    dispatch(settingsLoaded(settings));
    dispatch(tripLoaded(draft));
    dispatch(addressesLoaded(savedAddresses));
  };
}

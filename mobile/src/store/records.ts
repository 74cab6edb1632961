import { type SavedAddresses, savedAddressesSchema } from '@/domain/addresses';
import { type NoteEntries, noteEntriesSchema } from '@/domain/noteEntries';
import { type Settings, settingsSchema } from '@/domain/settings';
import { type TripInput, tripInputSchema } from '@/domain/tripRecords';
import type { KeyValueStorage } from '@/services/storage';
import { createSchemaParser, createStoredRecord, type StoredRecord } from '@/services/storedRecord';

/** Everything that the app stores on the device. */
export interface Records {
  lastTripInput: StoredRecord<TripInput>;
  savedAddresses: StoredRecord<SavedAddresses>;
  notes: StoredRecord<NoteEntries>;
  settings: StoredRecord<Settings>;
}

export function createRecords(storage: KeyValueStorage): Records {
  return {
    lastTripInput: createStoredRecord(
      storage,
      'lastTripInput',
      createSchemaParser(tripInputSchema),
    ),
    savedAddresses: createStoredRecord(
      storage,
      'savedAddresses',
      createSchemaParser(savedAddressesSchema),
    ),
    notes: createStoredRecord(storage, 'notes', createSchemaParser(noteEntriesSchema)),
    settings: createStoredRecord(storage, 'settings', createSchemaParser(settingsSchema)),
  };
}

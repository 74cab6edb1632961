import { createMemoryStorage } from '@test/memoryStorage';
import storedRecords from '@test/storedRecords-1.0.0.json';
import { createTestServices } from '@test/testServices';

import { selectSettings } from './defaultsSlice';
import { loadStore } from './loadStore';
import { selectNotesState } from './notesSlice';
import { selectSavedAddresses } from './routeSlice';
import { selectDraft } from './tripSlice';

test.each([
  ['lastTripInput', selectDraft, storedRecords.lastTripInput.draft],
  ['settings', selectSettings, storedRecords.settings],
  ['savedAddresses', selectSavedAddresses, storedRecords.savedAddresses],
  ['notes', selectNotesState, { notes: storedRecords.notes }],
])('%s as stored by version 1.0.0 loads completely', async (key, selectLoaded, expected) => {
  const storage = createMemoryStorage({ [key]: JSON.stringify(storedRecords[key]) });

  const store = await loadStore(createTestServices({ storage }));

  expect(selectLoaded(store.getState())).toMatchObject(expected);
});

import { createMemoryStorage } from '@test/memoryStorage';
import { createNote, createNoteStorage, readStoredNotes } from '@test/notes';
import { createTestServices } from '@test/testServices';
import fc from 'fast-check';

import { MAX_RECORD_BYTES } from '@/services/storedRecord';

import { loadStore } from './loadStore';
import { selectNote, selectNotesState } from './notesSlice';
import { deleteNote, saveNote } from './noteThunks';

const STORAGE_ERROR = new Error('disk I/O error');
const UNREADABLE_ENTRY = { id: 'unreadable', title: ['not', 'a', 'string'] };

const startStore = (storage) => loadStore(createTestServices({ storage }));
const getTitles = (store) => selectNotesState(store.getState()).notes.map((note) => note.title);
const addNote = (store, title) =>
  store.dispatch(
    saveNote({ original: { id: `id-${title}`, title: '', body: '' }, edits: { title } }),
  );
const editNote = (store, id, edits) =>
  store.dispatch(saveNote({ original: selectNote(store.getState(), id), edits }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-06-15T13:00Z') }));
afterEach(() => jest.useRealTimers());

test('notes are ordered newest first, whatever their stored order', async () => {
  const storage = createNoteStorage([
    createNote('April', { createdAt: '2026-04-01T00:00:00Z' }),
    createNote('May', { createdAt: '2026-05-01T00:00:00Z' }),
  ]);
  const store = await startStore(storage);

  await addNote(store, 'Today');

  expect(getTitles(store)).toEqual(['Today', 'May', 'April']);
});

test('an edit changes updatedAt and keeps createdAt', async () => {
  const storage = createNoteStorage([createNote('A')]);

  await editNote(await startStore(storage), 'id-A', { body: 'Edited' });

  expect(readStoredNotes(storage)).toEqual([
    createNote('A', { body: 'Edited', updatedAt: '2027-06-15T13:00:00.000Z' }),
  ]);
});

test('saving a new note twice stores it once', async () => {
  const store = await startStore(createMemoryStorage());

  await Promise.all([addNote(store, 'A'), addNote(store, 'A')]);

  expect(getTitles(store)).toEqual(['A']);
});

test('a fourth note saved after a failed read joins the other three', async () => {
  const storage = createNoteStorage(['A', 'B', 'C'].map((title) => createNote(title)));
  const { getItem } = storage;
  storage.getItem = () => Promise.reject(STORAGE_ERROR);
  const store = await startStore(storage);
  expect(getTitles(store)).toEqual([]);
  storage.getItem = getItem;

  await addNote(store, 'D');

  expect(getTitles(await startStore(storage))).toEqual(['D', 'A', 'B', 'C']);
});

test('unparsable notes are backed up before the first save', async () => {
  const storage = createMemoryStorage({ notes: '[{"title":"cut off' });

  await addNote(await startStore(storage), 'A');

  expect(storage.entries.get(`notes.unread.${Date.now()}`)).toBe('[{"title":"cut off');
});

test('an unreadable note does not hide the others', async () => {
  const store = await startStore(
    createNoteStorage([createNote('A'), UNREADABLE_ENTRY, createNote('B')]),
  );

  expect(getTitles(store)).toEqual(['A', 'B']);
});

test('any unreadable entries survive a save, an edit and a delete', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue({ maxDepth: 2 })), async (entries) => {
      const storage = createNoteStorage(entries);
      const store = await startStore(storage);

      await addNote(store, 'A');
      await editNote(store, 'id-A', { body: 'Edited' });
      await store.dispatch(deleteNote('id-A'));

      expect(Object.fromEntries(storage.entries)).toEqual({ notes: JSON.stringify(entries) });
    }),
  ));

test('an edit keeps the fields and the snapshot that this version cannot read', async () => {
  const unknownFields = { tags: ['summer'], snapshot: { version: 2 } };
  const storage = createNoteStorage([createNote('A', unknownFields)]);

  await editNote(await startStore(storage), 'id-A', { title: 'Edited' });

  expect(readStoredNotes(storage)).toMatchObject([{ title: 'Edited', ...unknownFields }]);
});

test('a note that failed to save is not listed', async () => {
  const storage = createMemoryStorage();
  const store = await startStore(storage);
  storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

  await expect(addNote(store, 'A')).rejects.toBe(STORAGE_ERROR);

  expect(getTitles(store)).toEqual([]);
});

test('a note can be deleted while the others exceed the size limit', async () => {
  const store = await startStore(
    createNoteStorage([createNote('A'), createNote('B', { body: 'b'.repeat(MAX_RECORD_BYTES) })]),
  );

  await store.dispatch(deleteNote('id-A'));

  expect(getTitles(store)).toEqual(['B']);
});

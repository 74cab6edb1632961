import { createNote, createNoteStorage, createSnapshot, readStoredNotes } from '@test/notes';
import { pressLabel, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const STORAGE_ERROR = new Error('disk I/O error');

// The tab bar and the list set state from timers.
jest.useFakeTimers();

async function openNotes(storage) {
  await renderApp({ storage });
  await pressLabel('Notes');
}

test('the list starts empty', async () => {
  await openNotes(createNoteStorage([]));

  expect(screen.getByText('No notes yet')).toBeVisible();
});

test('a card shows the note’s date, text and snapshot', async () => {
  await openNotes(
    createNoteStorage([createNote('Utah', { body: 'Windy', snapshot: createSnapshot() })]),
  );

  expect(screen.getByText('Mon, Jun 15, 2026 · 08:00')).toBeVisible();
  expect(screen.getByText('Windy')).toBeVisible();
  expect(screen.getByText('There by 13:00')).toBeVisible();
  expect(screen.getByText('300 mi · 5:00 total · $35.00 fuel')).toBeVisible();
});

test('cancelling the confirmation keeps the note', async () => {
  const storage = createNoteStorage([createNote('Utah')]);
  await openNotes(storage);

  await pressLabel('Delete Utah');
  await pressLabel('Cancel');

  expect(readStoredNotes(storage)).toEqual([createNote('Utah')]);
});

test('a confirmed delete removes only that note', async () => {
  const storage = createNoteStorage([createNote('Utah'), createNote('Ohio')]);
  await openNotes(storage);

  await pressLabel('Delete Utah');
  await pressLabel('Delete');

  expect(screen.queryByText('Utah')).toBeNull();
  expect(readStoredNotes(storage)).toEqual([createNote('Ohio')]);
});

test('a failed delete says so and keeps the note listed', async () => {
  const storage = createNoteStorage([createNote('Utah')]);
  await openNotes(storage);
  storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

  await pressLabel('Delete Utah');
  await pressLabel('Delete');

  expect(screen.getByText('Couldn’t delete the note. Try again.')).toBeVisible();
  expect(screen.getByText('Utah')).toBeVisible();
});

test('an unreadable note is counted above the others', async () => {
  await openNotes(createNoteStorage([{ id: 7 }, createNote('Utah')]));

  expect(screen.getByText('1 note can’t be shown. Nothing has been deleted.')).toBeVisible();
  expect(screen.getByText('Utah')).toBeVisible();
});

test('Retry shows the notes after a failed read', async () => {
  const storage = createNoteStorage([createNote('Utah')]);
  await storage.getItem.withImplementation(
    () => Promise.reject(STORAGE_ERROR),
    () => openNotes(storage),
  );
  expect(screen.getByText('Couldn’t open your notes')).toBeVisible();

  await pressLabel('Retry');

  expect(screen.getByText('Utah')).toBeVisible();
});

test('a Retry that fails too says so', async () => {
  const storage = createNoteStorage([]);
  storage.getItem.mockRejectedValue(STORAGE_ERROR);
  await openNotes(storage);

  await pressLabel('Retry');

  expect(screen.getByText(/^Still can’t open your notes/)).toBeVisible();
});

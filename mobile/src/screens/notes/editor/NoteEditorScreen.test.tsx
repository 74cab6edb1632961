import { GERMAN_LOCALE } from '@test/locales';
import { createNote, createNoteStorage, createSnapshot, readStoredNotes } from '@test/notes';
import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_RECORD_BYTES } from '@/services/storedRecord';

// The tab bar and the list set state from timers.
jest.useFakeTimers();

async function openNewNote(storage = createNoteStorage([])) {
  await renderApp({ storage });
  await pressLabel('Notes');
  await pressLabel('New note');
  return storage;
}

async function openSavedNote(noteOverrides = {}, serviceOverrides = {}) {
  const storage = createNoteStorage([createNote('Utah', noteOverrides)]);
  await renderApp({ storage, ...serviceOverrides });
  await pressLabel('Notes');
  await act(async () => fireEvent.press(screen.getByText('Utah')));
  return storage;
}

/** Starts from the Notes tab, where "Calculate" names only the tab. */
async function enterTrip() {
  await pressLabel('Calculate');
  await enterText('Distance', '120');
  await enterText('Average speed', '40');
}

describe('saving', () => {
  test('an edit shows in the list', async () => {
    await openSavedNote();
    await enterText('Title', 'Nevada');

    await pressLabel('Save');

    expect(screen.getByText('Nevada')).toBeVisible();
    expect(screen.queryByText('Utah')).toBeNull();
  });

  test('a blank note is refused', async () => {
    const storage = await openNewNote();
    await enterText('Title', '  ');

    await pressLabel('Save');

    expect(screen.getByText('Add a title or some text first.')).toBeVisible();
    expect(readStoredNotes(storage)).toEqual([]);
  });

  test('a failed save says so and keeps the draft for another try', async () => {
    const storage = await openNewNote();
    await enterText('Note', 'Windy');
    storage.setItem.mockRejectedValueOnce(new Error('disk is full'));
    await pressLabel('Save');
    expect(screen.getByText(/^Couldn’t save this note/)).toBeVisible();

    await pressLabel('Save');

    expect(readStoredNotes(storage)).toMatchObject([{ body: 'Windy' }]);
  });

  test('a save past the size limit names the cause and keeps the draft', async () => {
    await openNewNote(
      createNoteStorage([createNote('Long', { body: 'a'.repeat(MAX_RECORD_BYTES - 200) })]),
    );
    await enterText('Note', 'Windy');

    await pressLabel('Save');

    expect(screen.getByText(/your notes have reached their size limit/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
  });

  test('older notes can be deleted to make room without losing the draft', async () => {
    const storage = await openNewNote(
      createNoteStorage([createNote('Long', { body: 'a'.repeat(MAX_RECORD_BYTES - 200) })]),
    );
    await enterText('Note', 'Windy');
    await pressLabel('Save');

    for (const label of ['Make room', 'Delete Long', 'Delete', 'Back', 'Save'])
      await pressLabel(label);

    expect(readStoredNotes(storage)).toMatchObject([{ body: 'Windy' }]);
  });
});

describe('limits', () => {
  test('the counter appears near the limit', async () => {
    await openNewNote();
    await enterText('Title', 'a'.repeat(59));
    expect(screen.queryByText(/of 80/)).toBeNull();

    await enterText('Title', 'a'.repeat(60));

    expect(screen.getByText('60 of 80')).toBeVisible();
  });

  test('a paste past the limit is refused with the cause, and the old text stays', async () => {
    await openSavedNote({ body: 'Windy' });

    await enterText('Note', `Windy${'a'.repeat(10_000)}`);

    expect(screen.getByText(/5 characters over the limit of 10000/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
  });
});

describe('leaving', () => {
  test('Back does not ask when the text is as it was saved', async () => {
    await openSavedNote();
    await enterText('Title', 'Utah!');
    await enterText('Title', 'Utah');

    await pressLabel('Back');

    expect(screen.getByLabelText('Delete Utah')).toBeVisible();
  });

  test('Keep editing returns to the unsaved text', async () => {
    await openSavedNote();
    await enterText('Note', 'Windy');

    await pressLabel('Back');
    await pressLabel('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
  });

  test('Discard leaves the saved note unchanged', async () => {
    const storage = await openSavedNote();
    await enterText('Title', 'Nevada');

    await pressLabel('Back');
    await pressLabel('Discard');

    expect(screen.getByText('Utah')).toBeVisible();
    expect(readStoredNotes(storage)).toEqual([createNote('Utah')]);
  });

  test('deleting an edited note asks only once', async () => {
    await openSavedNote();
    await enterText('Note', 'Windy');

    await pressLabel('Delete note');
    await pressLabel('Delete');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  test('Save as note over an unchanged note ends on the list', async () => {
    await openSavedNote();
    await enterTrip();

    for (const label of ['Calculate', 'Save as note', 'Save']) await pressLabel(label);

    expect(screen.getByLabelText('Delete 120 mi at 40 mph')).toBeVisible();
  });
});

describe('snapshot', () => {
  test('it reads the same in another zone and with other formats', async () => {
    await openSavedNote(
      { snapshot: createSnapshot() },
      { getLocale: () => ({ ...GERMAN_LOCALE, uses24HourClock: false }) },
    );

    expect(screen.getByLabelText('There by Tue, Jun 15 · 13:00, destination time')).toBeVisible();
    expect(screen.getByLabelText('Departure: Tue, Jun 15, 2027 · 08:00')).toBeVisible();
    expect(screen.getByLabelText('Fuel used: 10 gal')).toBeVisible();
    expect(screen.getByLabelText('Fuel cost: $35.00')).toBeVisible();
  });

  test('one with only an input and a result uses the device’s formats', async () => {
    const { input, result } = createSnapshot();

    await openSavedNote({ snapshot: { input, result } }, { getLocale: () => GERMAN_LOCALE });

    expect(screen.getByLabelText('Departure: Tue 15 Jun 2027 · 08:00')).toBeVisible();
  });

  test('Remove detaches it from the saved note', async () => {
    const storage = await openSavedNote({ snapshot: createSnapshot() });

    await pressLabel('Remove');
    await pressLabel('Save');

    expect(readStoredNotes(storage)[0]).not.toHaveProperty('snapshot');
  });

  test('the current trip can be attached to a note', async () => {
    const storage = await openSavedNote();
    await enterTrip();
    await pressLabel('Notes');

    fireEvent.press(screen.getByText('Attach your current trip'));
    await pressLabel('Save');

    expect(readStoredNotes(storage)[0].snapshot.result.totalMin).toBe(180);
  });

  test('Plan this trip again fills the Calculator and leaves now', async () => {
    const departure = { mode: 'picked', reading: '2026-06-15T08:00', zone: 'America/Chicago' };
    await openSavedNote({ snapshot: createSnapshot({ departure }) });

    await pressLabel('Plan this trip again');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('300');
    expect(screen.getByLabelText('Fuel price')).toHaveDisplayValue('3.50');
    expect(screen.getByLabelText('Departure: Now')).toBeVisible();
  });

  test('Plan this trip again asks before it replaces a started trip', async () => {
    await openSavedNote({ snapshot: createSnapshot() });
    await enterTrip();

    for (const label of ['Notes', 'Plan this trip again', 'Cancel', 'Calculate'])
      await pressLabel(label);

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('120');
  });
});

import {
  type NoteChange,
  type NoteEntries,
  parseNoteEntries,
  removeNoteEntry,
  upsertNoteEntry,
} from '@/domain/noteEntries';

import type { AppThunk } from './appThunk';
import { notesLoaded, notesReadFailed } from './notesSlice';

/** Resolves to whether the read succeeded. */
export function loadNotes(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { records }) => {
    try {
      dispatch(notesLoaded(parseNoteEntries((await records.notes.read()) ?? [])));
      return true;
    } catch {
      dispatch(notesReadFailed());
      return false;
    }
  };
}

/** Rejects when the storage fails, so that the editor can keep its draft. */
function updateNotes(transform: (entries: NoteEntries) => NoteEntries): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const entries = await records.notes.update((stored) => transform(stored ?? []));
    dispatch(notesLoaded(parseNoteEntries(entries)));
  };
}

export function saveNote(change: NoteChange): AppThunk<Promise<void>> {
  return updateNotes((entries) => upsertNoteEntry(entries, change, new Date().toISOString()));
}

export function deleteNote(id: string): AppThunk<Promise<void>> {
  return updateNotes((entries) => removeNoteEntry(entries, id));
}

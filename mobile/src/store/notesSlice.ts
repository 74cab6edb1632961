import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ParsedNotes } from '@/domain/noteEntries';

export interface NotesState extends ParsedNotes {
  hasReadFailed: boolean;
}

const initialState: NotesState = { notes: [], unreadableCount: 0, hasReadFailed: false };

/** Mirrors the `notes` record: a note appears here only once it is stored. */
export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    notesLoaded: (_state, { payload }: PayloadAction<ParsedNotes>) => ({
      ...payload,
      hasReadFailed: false,
    }),
    notesReadFailed(state) {
      state.hasReadFailed = true;
    },
  },
  selectors: {
    selectNotesState: (state) => state,
    selectNote: (state, id: string | undefined) => state.notes.find((note) => note.id === id),
  },
});

export const { notesLoaded, notesReadFailed } = notesSlice.actions;
export const { selectNotesState, selectNote } = notesSlice.selectors;

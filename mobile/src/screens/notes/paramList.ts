import type { CalculatedTrip } from '@/domain/tripRecords';

export type NotesParamList = {
  NoteList: undefined;
  /** `noteId` edits a saved note; `trip` starts a new one with that snapshot. */
  NoteEditor: { noteId?: string; trip?: CalculatedTrip } | undefined;
  NoteCleanup: { editedNoteId: string };
};

import { useState } from 'react';

import { useLocale } from '@/components/localeContext';
import { isNoteEmpty, MAX_NOTE_LENGTHS, type NoteContent, type NoteDraft } from '@/domain/note';
import { createTripSnapshot } from '@/domain/tripSnapshot';
import { getTripTitle } from '@/domain/tripTitle';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/services/services';
import { RecordTooLargeError } from '@/services/storedRecord';
import { selectNote } from '@/store/notesSlice';
import { saveNote } from '@/store/noteThunks';

import type { NotesParamList } from '../paramList';

export type SaveError = 'empty' | 'sizeLimit' | 'storage';

interface NoteDraftState {
  draft: NoteDraft;
  isNew: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  saveError: SaveError | null;
  editDraft: (edits: Partial<NoteContent>) => void;
  saveDraft: (onSaved: () => void) => void;
}

function isContentEqual(first: NoteContent, second: NoteContent): boolean {
  return (
    first.title === second.title && first.body === second.body && first.snapshot === second.snapshot
  );
}

export function useNoteDraft({ noteId, trip }: NotesParamList['NoteEditor'] = {}): NoteDraftState {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const locale = useLocale();
  const savedNote = useAppSelector((state) => selectNote(state, noteId));
  const [original] = useState<NoteDraft>(
    () =>
      savedNote ?? {
        id: createId(),
        title: trip ? getTripTitle(trip.input, MAX_NOTE_LENGTHS.title) : '',
        body: '',
        snapshot: trip && createTripSnapshot(trip, locale),
      },
  );
  const [edits, setEdits] = useState<Partial<NoteContent>>({});
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<SaveError | null>(null);
  const draft = { ...original, ...edits };
  const isNew = noteId === undefined;

  function editDraft(newEdits: Partial<NoteContent>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...newEdits }));
    setSaveError(null);
  }

  function saveDraft(onSaved: () => void): void {
    if (isNoteEmpty(draft)) {
      setSaveError('empty');
      return;
    }
    setIsSaving(true);
    setSaveError(null);
    dispatch(saveNote({ original, edits }))
      .then(onSaved, (error) =>
        setSaveError(error instanceof RecordTooLargeError ? 'sizeLimit' : 'storage'),
      )
      .finally(() => setIsSaving(false));
  }

  return {
    draft,
    isNew,
    hasUnsavedChanges: isNew ? !isNoteEmpty(draft) : !isContentEqual(draft, original),
    isSaving,
    saveError,
    editDraft,
    saveDraft,
  };
}

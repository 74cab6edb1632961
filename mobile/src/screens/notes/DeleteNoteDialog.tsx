import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { getNotePreview, type NoteDraft } from '@/domain/note';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteNote } from '@/store/noteThunks';
import { toastShown } from '@/store/toastSlice';

interface DeleteNoteDialogProps {
  note: NoteDraft;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteNoteDialog({
  note,
  onClose,
  onDeleted,
}: DeleteNoteDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  function confirmDeletion(): void {
    onClose();
    dispatch(deleteNote(note.id)).then(onDeleted, () =>
      dispatch(toastShown('Couldn’t delete the note. Try again.')),
    );
  }

  return (
    <ConfirmDialog
      title="Delete this note?"
      message={`“${getNotePreview(note).heading}” will be removed from this phone. This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { StatusView } from '@/components/StatusView';
import { formatCount } from '@/domain/quantityFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { selectNotesState } from '@/store/notesSlice';
import { loadNotes } from '@/store/noteThunks';
import { toastShown } from '@/store/toastSlice';

import type { NotesParamList } from '../paramList';
import { NoteList } from './NoteList';

export function NoteListScreen({
  navigation,
}: TabStackScreenProps<NotesParamList, 'NoteList'>): ReactElement {
  const dispatch = useAppDispatch();
  const { notes, unreadableCount, hasReadFailed } = useAppSelector(selectNotesState);
  const isEmpty = notes.length === 0 && !hasReadFailed;
  const newNoteAction = { label: 'New note', onPress: () => navigation.navigate('NoteEditor') };

  async function retryRead(): Promise<void> {
    const isLoaded = await dispatch(loadNotes());
    if (!isLoaded) dispatch(toastShown('Still can’t open your notes. Try restarting your phone.'));
  }

  return (
    <Page
      title="Notes"
      scrollable={false}
      action={!isEmpty && <Button {...newNoteAction} variant="link" icon="create-outline" />}
    >
      <NoteList
        notes={notes}
        header={
          unreadableCount > 0 ? (
            <Banner
              icon="warning-outline"
              tone="warning"
              message={`${formatCount(unreadableCount, 'note')} can’t be shown. Nothing has been deleted.`}
            />
          ) : null
        }
        emptyState={
          hasReadFailed ? (
            <StatusView
              icon="warning-outline"
              tone="error"
              title="Couldn’t open your notes"
              message="Nothing has been deleted. Try again in a moment."
              action={{ label: 'Retry', onPress: () => void retryRead() }}
            />
          ) : (
            <StatusView
              icon="document-text-outline"
              title="No notes yet"
              message="Write one here, or tap “Save as note” on a trip’s results."
              action={newNoteAction}
            />
          )
        }
      />
    </Page>
  );
}

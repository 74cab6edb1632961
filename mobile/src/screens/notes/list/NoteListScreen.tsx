import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Page, pageStyles } from '@/components/Page';
import { StatusView } from '@/components/StatusView';
import type { Note } from '@/domain/note';
import { formatCount } from '@/domain/quantityFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { selectNotesState } from '@/store/notesSlice';
import { loadNotes } from '@/store/noteThunks';
import { toastShown } from '@/store/toastSlice';

import { DeleteNoteDialog } from '../DeleteNoteDialog';
import type { NotesParamList } from '../paramList';
import { NoteCard } from './NoteCard';
import { useNoteListRef } from './useNoteListRef';

/** In screen heights: the visible one and two either side. */
const RENDER_WINDOW_SIZE = 5;

export function NoteListScreen({
  navigation,
}: TabStackScreenProps<NotesParamList, 'NoteList'>): ReactElement {
  const dispatch = useAppDispatch();
  const { notes, unreadableCount, hasReadFailed } = useAppSelector(selectNotesState);
  const [noteToDelete, setNoteToDelete] = useState<Note | null>(null);
  const listRef = useNoteListRef(notes.length);
  const isEmpty = notes.length === 0 && !hasReadFailed;
  const newNoteAction = { label: 'New note', onPress: () => navigation.navigate('NoteEditor') };
  // Stable, so that scrolling does not re-render the cards already on screen.
  const openNote = useCallback(
    ({ id }: Note) => navigation.navigate('NoteEditor', { noteId: id }),
    [navigation],
  );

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
      <FlatList
        ref={listRef}
        data={notes}
        renderItem={({ item }) => (
          <NoteCard note={item} onOpen={openNote} onDelete={setNoteToDelete} />
        )}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Banner
              icon="warning-outline"
              tone="warning"
              message={`${formatCount(unreadableCount, 'note')} can’t be shown. Nothing has been deleted.`}
            />
          ) : null
        }
        ListEmptyComponent={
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
      {noteToDelete && (
        <DeleteNoteDialog note={noteToDelete} onClose={() => setNoteToDelete(null)} />
      )}
    </Page>
  );
}

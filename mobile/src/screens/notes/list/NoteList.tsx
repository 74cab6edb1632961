import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { pageStyles } from '@/components/Page';
import type { Note } from '@/domain/note';

import { DeleteNoteDialog } from '../DeleteNoteDialog';
import type { NotesParamList } from '../paramList';
import { NoteCard } from './NoteCard';
import { useNoteListRef } from './useNoteListRef';

/** In screen heights: the visible one and two either side. */
const RENDER_WINDOW_SIZE = 5;
/** Enough cards to fill a phone's screen. */
const INITIAL_CARD_COUNT = 6;

interface NoteListProps {
  notes: Note[];
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function NoteList({ notes, header, emptyState }: NoteListProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<NotesParamList>>();
  const [noteToDelete, setNoteToDelete] = useState<Note | null>(null);
  const listRef = useNoteListRef(notes.length);
  // Stable, so that the memoized cards do not re-render with the list.
  const openNote = useCallback(
    ({ id }: Note) => navigation.navigate('NoteEditor', { noteId: id }),
    [navigation],
  );
  return (
    <>
      <FlatList
        ref={listRef}
        data={notes}
        renderItem={({ item }) => (
          <NoteCard note={item} onOpen={openNote} onDelete={setNoteToDelete} />
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {noteToDelete && (
        <DeleteNoteDialog note={noteToDelete} onClose={() => setNoteToDelete(null)} />
      )}
    </>
  );
}

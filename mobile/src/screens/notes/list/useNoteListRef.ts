import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { Note } from '@/domain/note';

/** Scrolls the list to the top when its tab is pressed, and to show a note that was just added. */
export function useNoteListRef(noteCount: number): RefObject<FlatList<Note> | null> {
  const listRef = useRef<FlatList<Note>>(null);
  const shownCount = useRef(noteCount);
  const isFocused = useIsFocused();
  useScrollToTop(listRef);

  useEffect(() => {
    if (!isFocused) return;
    if (noteCount > shownCount.current)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    shownCount.current = noteCount;
  }, [isFocused, noteCount]);

  return listRef;
}

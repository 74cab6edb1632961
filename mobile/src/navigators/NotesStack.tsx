import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { NoteEditorScreen } from '@/screens/notes/editor/NoteEditorScreen';
import { NoteCleanupScreen } from '@/screens/notes/list/NoteCleanupScreen';
import { NoteListScreen } from '@/screens/notes/list/NoteListScreen';
import type { NotesParamList } from '@/screens/notes/paramList';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<NotesParamList>();

/**
 * "Save as note" returns to the editor that is open for the same trip, and opens a different
 * trip's editor on top of it, so that unsaved text is never replaced.
 */
function getEditorId({ params }: { params: NotesParamList['NoteEditor'] }): string | undefined {
  // `updatedAt` follows the clock even while the trip is unchanged.
  return params?.trip ? JSON.stringify({ ...params.trip.input, updatedAt: null }) : params?.noteId;
}

export function NotesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="NoteList" component={NoteListScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} getId={getEditorId} />
      <Stack.Screen name="NoteCleanup" component={NoteCleanupScreen} />
    </Stack.Navigator>
  );
}

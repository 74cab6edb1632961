import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Page } from '@/components/Page';
import { StatusView } from '@/components/StatusView';
import { useAppSelector } from '@/hooks/useAppStore';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { selectNotesState } from '@/store/notesSlice';

import type { NotesParamList } from '../paramList';
import { NoteList } from './NoteList';

/** Opens over an editor whose note exceeds the size limit, so that its draft stays open. */
export function NoteCleanupScreen({
  navigation,
  route,
}: TabStackScreenProps<NotesParamList, 'NoteCleanup'>): ReactElement {
  const { notes } = useAppSelector(selectNotesState);
  const goBack = (): void => navigation.goBack();
  return (
    <Page title="Make room" scrollable={false} onBack={goBack}>
      <NoteList
        notes={notes.filter((note) => note.id !== route.params.editedNoteId).reverse()}
        header={
          <Banner
            icon="information-circle-outline"
            message="Oldest first. Delete what you no longer need, then go back and save."
          />
        }
        emptyState={
          <StatusView
            icon="document-text-outline"
            title="No other notes"
            action={{ label: 'Back to your note', onPress: goBack }}
          />
        }
      />
    </Page>
  );
}

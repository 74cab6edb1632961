import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Field } from '@/components/fields/Field';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { useCloseGuard } from '@/hooks/useCloseGuard';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { spacing } from '@/theme';

import { DeleteNoteDialog } from '../DeleteNoteDialog';
import type { NotesParamList } from '../paramList';
import { AttachTripButton } from './AttachTripButton';
import { NoteTextCard } from './NoteTextCard';
import { PlanAgainButton } from './PlanAgainButton';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SnapshotSummary } from './SnapshotSummary';
import { useNoteDraft } from './useNoteDraft';

export function NoteEditorScreen({
  navigation,
  route,
}: TabStackScreenProps<NotesParamList, 'NoteEditor'>): ReactElement {
  const { draft, isNew, hasUnsavedChanges, isSaving, saveError, editDraft, saveDraft } =
    useNoteDraft(route.params);
  const { isConfirming, cancelClose, closeEditor } = useCloseGuard(hasUnsavedChanges);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Page
      title={isNew ? 'New note' : 'Edit note'}
      onBack={() => navigation.goBack()}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete note"
            color="error"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <View style={styles.footer}>
          {saveError !== null && (
            <SaveErrorBanner
              error={saveError}
              onOpenCleanup={() => navigation.navigate('NoteCleanup', { editedNoteId: draft.id })}
            />
          )}
          <Button label="Save" busy={isSaving} onPress={() => saveDraft(closeEditor)} />
        </View>
      }
    >
      <NoteTextCard content={draft} readOnly={isSaving} onEdit={editDraft} />
      {draft.snapshot ? (
        <Card variant="form">
          <Field
            label="Attached trip"
            accessory={
              <Button
                variant="link"
                label="Remove"
                onPress={() => editDraft({ snapshot: undefined })}
              />
            }
          >
            <SnapshotSummary snapshot={draft.snapshot} />
          </Field>
          <PlanAgainButton
            input={draft.snapshot.input}
            onLoaded={() => navigation.navigate('Calculate', { screen: 'Calculator', pop: true })}
          />
        </Card>
      ) : (
        <AttachTripButton onAttach={(snapshot) => editDraft({ snapshot })} />
      )}
      {isDeleting && (
        <DeleteNoteDialog
          note={draft}
          onClose={() => setIsDeleting(false)}
          onDeleted={closeEditor}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={isNew ? 'Discard this note?' : 'Discard your changes?'}
          message={isNew ? 'It has not been saved yet.' : 'The note stays as it was last saved.'}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={closeEditor}
          onCancel={cancelClose}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });

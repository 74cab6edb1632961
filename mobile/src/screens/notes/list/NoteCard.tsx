import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useLocale } from '@/components/localeContext';
import { Touchable } from '@/components/Touchable';
import { toClockReading } from '@/domain/clock';
import { formatFullDateTime } from '@/domain/clockFormat';
import { getNotePreview, type Note } from '@/domain/note';
import { spacing } from '@/theme';

import { SnapshotPreview } from './SnapshotPreview';

interface NoteCardProps {
  note: Note;
  onOpen: (note: Note) => void;
  onDelete: (note: Note) => void;
}

export const NoteCard = memo(function NoteCard({
  note,
  onOpen,
  onDelete,
}: NoteCardProps): ReactElement {
  const locale = useLocale();
  const { heading, excerpt } = getNotePreview(note);
  const createdReading = toClockReading(Date.parse(note.createdAt), locale.timeZone);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(note)} style={styles.content}>
        <View style={styles.header}>
          <AppText variant="heading" numberOfLines={2}>
            {heading}
          </AppText>
          <AppText variant="hint" color="hint">
            {formatFullDateTime(createdReading, locale)}
          </AppText>
        </View>
        {excerpt !== '' && (
          <AppText color="label" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
        {note.snapshot && <SnapshotPreview snapshot={note.snapshot} />}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${heading}`}
        color="hint"
        onPress={() => onDelete(note)}
        style={styles.deleteButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { alignItems: 'stretch', gap: spacing.sm, padding: spacing.lg },
  header: { paddingRight: spacing.xxl },
  deleteButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});

import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { isNoteEmpty, type NoteContent } from '@/domain/note';

import { NoteField } from './NoteField';

interface NoteTextCardProps {
  content: NoteContent;
  readOnly: boolean;
  onEdit: (edits: Partial<NoteContent>) => void;
}

export function NoteTextCard({ content, readOnly, onEdit }: NoteTextCardProps): ReactElement {
  const bodyRef = useRef<TextInput>(null);
  return (
    <Card variant="form">
      <NoteField
        field="title"
        label="Title"
        value={content.title}
        readOnly={readOnly}
        autoFocus={isNoteEmpty(content)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        onChangeText={(title) => onEdit({ title })}
      />
      <NoteField
        field="body"
        label="Note"
        value={content.body}
        readOnly={readOnly}
        multiline
        // The page scrolls instead, which on iOS keeps the caret above the keyboard.
        scrollEnabled={false}
        placeholder="Stops, traffic, tips for next time"
        inputRef={bodyRef}
        onChangeText={(body) => onEdit({ body })}
      />
    </Card>
  );
}

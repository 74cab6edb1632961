import { type ComponentProps, type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/fields/TextField';
import { MAX_NOTE_LENGTHS, type NoteTextField, validateNoteEdit } from '@/domain/note';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.75;

interface NoteFieldProps extends ComponentProps<typeof TextField> {
  field: NoteTextField;
  value: string;
  onChangeText: (text: string) => void;
}

/** Refuses an edit past the field's limit, where `maxLength` would silently cut a paste. */
export function NoteField({
  field,
  value,
  onChangeText,
  ...fieldProps
}: NoteFieldProps): ReactElement {
  const [refusal, setRefusal] = useState<string>();
  const maxLength = MAX_NOTE_LENGTHS[field];

  function editText(editedText: string): void {
    const editRefusal = validateNoteEdit(field, value, editedText);
    setRefusal(editRefusal);
    if (editRefusal === undefined) onChangeText(editedText);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      error={refusal}
      accessory={
        value.length >= maxLength * COUNTER_THRESHOLD && (
          <AppText variant="hint" color="hint" tabular>
            {value.length} of {maxLength}
          </AppText>
        )
      }
      onChangeText={editText}
    />
  );
}

import { type ComponentProps, type ReactElement, useState } from 'react';

import { LengthCounter } from '@/components/fields/LengthCounter';
import { TextField } from '@/components/fields/TextField';
import { MAX_NOTE_LENGTHS, type NoteTextField, validateNoteEdit } from '@/domain/note';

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
      accessory={<LengthCounter length={value.length} maxLength={maxLength} />}
      onChangeText={editText}
    />
  );
}

import { useState } from 'react';

import {
  isAppendedCharacter,
  isSeparatorRefusal,
  type NumberKind,
  readNumberEdit,
} from '@/domain/numberEntry';

import { useLocale } from '../localeContext';

interface RefusedEdit {
  value: string;
  editedText: string;
  refusal: string;
}

interface NumberEntry {
  /** Why the last edit was refused, until the value changes. */
  refusal: string | undefined;
  editText: (editedText: string) => void;
  clearRefusal: () => void;
}

function isTypingPastSeparator(refused: RefusedEdit, editedText: string): boolean {
  return (
    isSeparatorRefusal(refused.refusal) &&
    refused.value !== '' &&
    [refused.editedText, editedText].every((text) => isAppendedCharacter(refused.value, text))
  );
}

/** Passes readable edits of `value` to `onChangeText`, and keeps the cause of a refused one. */
export function useNumberEntry(
  value: string,
  kind: NumberKind,
  onChangeText: (text: string) => void,
): NumberEntry {
  const { decimalMark } = useLocale();
  const [refused, setRefused] = useState<RefusedEdit | null>(null);
  const activeRefusal = refused?.value === value ? refused : null;

  function editText(editedText: string): void {
    if (activeRefusal && isTypingPastSeparator(activeRefusal, editedText)) return;
    const edit = readNumberEdit(value, editedText, { kind, decimalMark });
    setRefused('refusal' in edit ? { value, editedText, refusal: edit.refusal } : null);
    if ('text' in edit && edit.text !== value) onChangeText(edit.text);
  }

  return {
    refusal: activeRefusal?.refusal,
    editText,
    clearRefusal: () => setRefused(null),
  };
}

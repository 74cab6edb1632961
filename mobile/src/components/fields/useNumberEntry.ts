import { useState } from 'react';

import { type NumberKind, readNumberEdit } from '@/domain/numberEntry';

import { useLocale } from '../localeContext';

interface NumberEntry {
  /** Why the last edit was refused, until the value changes. */
  refusal: string | undefined;
  editText: (editedText: string) => void;
  clearRefusal: () => void;
}

/** Passes readable edits of `value` to `onChangeText`, and keeps the cause of a refused one. */
export function useNumberEntry(
  value: string,
  kind: NumberKind,
  onChangeText: (text: string) => void,
): NumberEntry {
  const { decimalMark } = useLocale();
  const [refused, setRefused] = useState<{ value: string; refusal: string } | null>(null);

  function editText(editedText: string): void {
    const edit = readNumberEdit(value, editedText, { kind, decimalMark });
    setRefused('refusal' in edit ? { value, refusal: edit.refusal } : null);
    if ('text' in edit && edit.text !== value) onChangeText(edit.text);
  }

  return {
    refusal: refused?.value === value ? refused.refusal : undefined,
    editText,
    clearRefusal: () => setRefused(null),
  };
}

import type { ReactElement } from 'react';

import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { getShownText, type MeasureField } from '@/domain/tripDraft';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { measureTyped } from '@/store/tripSlice';

interface MeasureInputProps extends Omit<NumberFieldProps, 'value' | 'onChangeText'> {
  field: MeasureField;
}

/** A numeric field bound to one of the trip's measures, shown in the current unit. */
export function MeasureInput({ field, ...fieldProps }: MeasureInputProps): ReactElement {
  const dispatch = useAppDispatch();
  const shownText = useDraft((draft) => getShownText(draft, field));
  return (
    <NumberField
      {...fieldProps}
      value={shownText}
      onChangeText={(text) => dispatch(measureTyped({ field, text }))}
    />
  );
}

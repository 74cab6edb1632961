import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { PopupSheet } from '@/components/PopupSheet';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { radius, sizes, spacing, typography, useTheme } from '@/theme';

/** The phone's picker renders nothing in a browser. */
export function BrowserDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [validValue, setValidValue] = useState(initialValue);
  return (
    <PopupSheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        min="1900-01-01T00:00"
        max="2100-12-31T23:59"
        defaultValue={initialValue}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : '')}
        style={{
          fontFamily: typography.heading.fontFamily,
          fontSize: typography.heading.fontSize,
          padding: spacing.md,
          color: colors.text,
          background: colors.card,
          border: `${sizes.border}px solid ${colors.outline}`,
          borderRadius: radius.control,
        }}
      />
      <Button label="Done" disabled={validValue === ''} onPress={() => onConfirm(validValue)} />
    </PopupSheet>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ClockReading } from '@/domain/clock';
import { formatDateTime } from '@/domain/clockFormat';
import { useServices } from '@/services/services';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useLocale } from '../localeContext';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

interface DateTimeFieldProps extends FieldProps {
  value: ClockReading;
  /** Shown instead of the full date and time. */
  valueText?: string;
  onChange: (value: ClockReading) => void;
}

export function DateTimeField({
  value,
  valueText,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shownText = valueText ?? formatDateTime(value, locale);

  function confirmValue(pickedValue: ClockReading): void {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <Field {...fieldProps}>
        <FieldBox invalid={Boolean(fieldProps.error)}>
          <Touchable
            aria-label={`${fieldProps.label}: ${shownText}`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.button}
          >
            <AppText variant="strong" style={styles.value}>
              {shownText}
            </AppText>
            <Icon name="calendar-outline" color="label" />
          </Touchable>
        </FieldBox>
      </Field>
      {isPickerOpen && (
        <DateTimePicker
          title={fieldProps.label}
          initialValue={value}
          uses24HourClock={locale.uses24HourClock}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.md },
  value: { flex: 1 },
});

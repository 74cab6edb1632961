import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { PopupSheet } from '@/components/PopupSheet';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { readPickerDate, toPickerDate } from './pickerDate';

export function IosDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => toPickerDate(initialValue));
  return (
    <PopupSheet title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(readPickerDate(date))} />
    </PopupSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { ClockReading } from '@/domain/clock';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { readPickerDate, toPickerDate } from './pickerDate';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

function openDialog(
  mode: 'date' | 'time',
  reading: ClockReading,
  is24Hour: boolean,
): Promise<ClockReading | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: toPickerDate(reading),
      onValueChange: (_event, date) => resolve(readPickerDate(date)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker: it asks for the date, then the time. */
export function AndroidDateTimePicker({
  initialValue,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const pickDateThenTime = useEffectEvent(async () => {
    const date = await openDialog('date', initialValue, uses24HourClock);
    const time = date && (await openDialog('time', initialValue, uses24HourClock));
    if (date && time) onConfirm(date.slice(0, DATE_LENGTH) + time.slice(DATE_LENGTH));
    else onCancel();
  });

  // Once per mount: opening on a re-render would show a second dialog.
  useEffect(() => {
    void pickDateThenTime();
  }, []);

  return null;
}

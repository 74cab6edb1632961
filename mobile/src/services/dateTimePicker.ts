import type { ClockReading } from '@/domain/clock';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  initialValue: ClockReading;
  uses24HourClock: boolean;
  onConfirm: (value: ClockReading) => void;
  onCancel: () => void;
}

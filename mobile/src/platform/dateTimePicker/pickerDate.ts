import { type ClockReading, toClockReading, toInstant } from '@/domain/clock';

// The pickers show a Date in the device's zone. Their own zone options can shift the day, so a
// reading of any zone goes in and comes out as the device's local time.

export function toPickerDate(reading: ClockReading): Date {
  return new Date(toInstant(reading, undefined));
}

export function readPickerDate(date: Date): ClockReading {
  return toClockReading(date.getTime(), undefined);
}

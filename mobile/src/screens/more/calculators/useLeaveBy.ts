import { useState } from 'react';

import { type ClockReading, getMinutesBetween } from '@/domain/clock';
import type { FieldError } from '@/domain/fieldRules';
import {
  calculateLatestDeparture,
  type Deadline,
  type LatestDeparture,
  rescheduleTrip,
  resolveDeadline,
  suggestArriveBy,
  validateTotalStopMinutes,
} from '@/domain/leaveBy';
import { calculateSpeedEffect } from '@/domain/speedEntry';
import { getStopDurations, sumStopMinutes } from '@/domain/trip';
import type { TripDraft } from '@/domain/tripDraft';
import { validateTrip } from '@/domain/tripValidation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCalculatedTrip, selectDeviceClock, selectTripInput } from '@/store/tripSelectors';
import { selectDraft } from '@/store/tripSlice';

export interface LeaveByResult extends LatestDeparture {
  totalMin: number;
  /** Positive once the departure is in the past. */
  lateMin: number;
  /** The current trip with this departure, unless its length differs from the one entered here. */
  rescheduledTrip: TripDraft | null;
}

interface LeaveBy {
  arriveBy: ClockReading;
  setArriveBy: (reading: ClockReading) => void;
  stopText: string;
  setStopText: (text: string) => void;
  errors: Record<'distance' | 'speed' | 'stops', FieldError | undefined>;
  deadline: Deadline;
  result: LeaveByResult | null;
}

/** `draft` supplies the distance, speed and time zones. */
export function useLeaveBy(draft: TripDraft): LeaveBy {
  const clock = useAppSelector(selectDeviceClock);
  const currentDraft = useAppSelector(selectDraft);
  const currentInput = useAppSelector(selectTripInput);
  const currentTrip = useAppSelector(selectCalculatedTrip);
  const [startZone] = useState(currentInput.startZone ?? clock.timeZone);
  const [arriveBy, setArriveBy] = useState(() => suggestArriveBy(currentTrip, clock));
  const [stopText, setStopText] = useState(() =>
    String(sumStopMinutes(getStopDurations(currentInput))),
  );

  const tripErrors = validateTrip(draft);
  const errors = {
    distance: tripErrors.find((error) => error.field === 'distance'),
    speed: tripErrors.find((error) => error.field === 'speed'),
    stops: validateTotalStopMinutes(stopText),
  };
  const deadline = resolveDeadline(arriveBy, draft, startZone);

  function calculateResult(): LeaveByResult | null {
    const driveMin = calculateSpeedEffect(draft)?.driveMin;
    if (driveMin === undefined || errors.stops) return null;
    const totalMin = driveMin + sumStopMinutes([Number(stopText)]);
    const departure = calculateLatestDeparture(deadline, totalMin);
    const offsetTrip = { ...currentDraft, tzOffsetHours: draft.tzOffsetHours };
    const rescheduledTrip = rescheduleTrip(offsetTrip, departure.reading, deadline, clock);
    const lateMin = getMinutesBetween(departure.instant, clock.now);
    return { ...departure, totalMin, lateMin, rescheduledTrip };
  }

  return {
    arriveBy,
    setArriveBy,
    stopText,
    setStopText,
    errors,
    deadline,
    result: calculateResult(),
  };
}

import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldHint } from '@/components/fields/FieldHint';
import { useLocale } from '@/components/localeContext';
import { type ClockReading, getMinutesBetween, toClockReading } from '@/domain/clock';
import { formatDate, formatTime, formatWeekday } from '@/domain/clockFormat';
import { describeElapsed, getPlanningZone } from '@/domain/departure';
import { getUtcOffset, getZoneName } from '@/domain/timeZones';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { selectNow } from '@/store/deviceSlice';
import { selectTripInput } from '@/store/tripSelectors';
import { departureChanged } from '@/store/tripSlice';

function useDepartureTime(): { instant: number; zone: string | undefined; reading: ClockReading } {
  const instant = useAppSelector((state) => Date.parse(selectTripInput(state).departure));
  const zone = useAppSelector((state) => selectTripInput(state).startZone);
  return { instant, zone, reading: toClockReading(instant, zone) };
}

export function DepartureField(): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const departure = useDraft((draft) => draft.departure);
  const { reading } = useDepartureTime();
  const zone = getPlanningZone(departure, locale.timeZone);
  return (
    <DateTimeField
      label="Departure"
      help="When you leave, by the clock at your start. “Now” keeps up with the clock until you tap Calculate."
      value={reading}
      valueText={
        departure.mode === 'now'
          ? 'Now'
          : `${formatWeekday(reading)} ${formatTime(reading, locale)}`
      }
      onChange={(pickedReading) =>
        dispatch(departureChanged({ mode: 'picked', reading: pickedReading, zone }))
      }
    />
  );
}

export function DepartureHint(): ReactElement | null {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const now = useAppSelector(selectNow);
  const isLive = useDraft((draft) => draft.departure.mode === 'now');
  const { instant, zone, reading } = useDepartureTime();
  if (isLive) return null;

  const elapsedMinutes = getMinutesBetween(instant, now);
  const isDeviceClock = getUtcOffset(zone, instant) === getUtcOffset(locale.timeZone, instant);
  const zoneNote = isDeviceClock ? '' : ` (${getZoneName(zone, instant)})`;
  return (
    <FieldHint
      action={{ label: 'Leave now', onPress: () => dispatch(departureChanged({ mode: 'now' })) }}
    >
      {elapsedMinutes > 0
        ? `Left ${describeElapsed(elapsedMinutes)} ago`
        : `Leaving ${formatDate(reading, locale)}`}
      {zoneNote}
    </FieldHint>
  );
}

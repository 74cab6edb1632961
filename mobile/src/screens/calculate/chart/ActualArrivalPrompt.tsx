import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/components/localeContext';
import type { ActualArrival } from '@/domain/actualSpeed';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { useServices } from '@/services/services';

interface ActualArrivalPromptProps {
  trip: CalculatedTrip;
  onPick: (arrival: ActualArrival) => void;
}

/** Asks for the destination's time, which is what a phone shows on arrival. */
export function ActualArrivalPrompt({
  trip: { input, result },
  onPick,
}: ActualArrivalPromptProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeName = input.tzOffsetHours === 0 ? 'time' : 'destination time';
  return (
    <>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title="Arrived?"
          detail={`Enter the ${timeName} to see your actual speed.`}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <DateTimePicker
          title="Actual arrival"
          initialValue={result.arriveDest}
          uses24HourClock={uses24HourClock}
          onConfirm={(reading) => onPick({ reading, zone: 'destination' })}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldHint } from '@/components/fields/FieldHint';
import { Figure } from '@/components/Figure';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import type { ActualArrival, ActualSpeed, ClockZone } from '@/domain/actualSpeed';
import { ACTUAL_SPEED_HELP, describeActualSpeed } from '@/domain/chartText';
import { formatSpeed } from '@/domain/quantityFormat';
import type { CalculatedTrip } from '@/domain/tripRecords';

const ZONE_SEGMENTS: Segment<ClockZone>[] = [
  { value: 'start', label: 'Start zone time' },
  { value: 'destination', label: 'Destination time' },
];

interface ActualArrivalCardProps {
  trip: CalculatedTrip;
  arrival: ActualArrival | null;
  actualSpeed: ActualSpeed | undefined;
  error: string | undefined;
  onChange: (arrival: ActualArrival | null) => void;
}

export function ActualArrivalCard({
  trip: { input, result },
  arrival,
  actualSpeed,
  error,
  onChange,
}: ActualArrivalCardProps): ReactElement {
  // On arrival a phone shows the destination's time.
  const [zone, setZone] = useState<ClockZone>('destination');
  const plannedReading = zone === 'start' ? result.arriveStart : result.arriveDest;

  function changeZone(changedZone: ClockZone): void {
    setZone(changedZone);
    if (arrival) onChange({ ...arrival, zone: changedZone });
  }

  return (
    <Card variant="form">
      <DateTimeField
        label="Arrived?"
        help={`${ACTUAL_SPEED_HELP}\n\nOr enter that time here for the exact speed while moving, with your planned stops taken out.`}
        accessory={
          arrival && <Button variant="link" label="Clear" onPress={() => onChange(null)} />
        }
        value={arrival?.reading ?? plannedReading}
        valueText={arrival ? undefined : 'Pick your arrival time'}
        error={error}
        onChange={(reading) => onChange({ reading, zone })}
      />
      {input.tzOffsetHours !== 0 && (
        <SegmentedControl
          label="Arrival time zone"
          segments={ZONE_SEGMENTS}
          value={zone}
          onChange={changeZone}
        />
      )}
      <Columns>
        <Figure
          label="Average while moving"
          value={actualSpeed ? formatSpeed(actualSpeed.movingSpeed, input.distanceUnit) : '–'}
        />
        {result.stopMin > 0 && (
          <Figure
            label="Average with stops"
            value={actualSpeed ? formatSpeed(actualSpeed.overallSpeed, input.distanceUnit) : '–'}
          />
        )}
      </Columns>
      <FieldHint>
        {actualSpeed
          ? describeActualSpeed(actualSpeed, input)
          : 'Enter the time to see your actual speed.'}
      </FieldHint>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldHint } from '@/components/fields/FieldHint';
import { Figure } from '@/components/Figure';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import type { ActualArrival, ActualSpeedResult, ClockZone } from '@/domain/actualSpeed';
import { describeActualSpeed } from '@/domain/chartText';
import { formatSpeed } from '@/domain/quantityFormat';
import type { CalculatedTrip } from '@/domain/tripRecords';

const ZONE_SEGMENTS: Segment<ClockZone>[] = [
  { value: 'start', label: 'Start zone time' },
  { value: 'destination', label: 'Destination time' },
];

interface ActualArrivalCardProps extends ActualSpeedResult {
  trip: CalculatedTrip;
  arrival: ActualArrival;
  onChange: (arrival: ActualArrival | null) => void;
}

export function ActualArrivalCard({
  trip: { input, result },
  arrival,
  actualSpeed,
  error,
  onChange,
}: ActualArrivalCardProps): ReactElement {
  const unit = input.distanceUnit;
  return (
    <Card variant="form">
      <DateTimeField
        label="Actual arrival"
        help="When you really arrived. Your average while moving leaves out the trip’s stops, so edit them if they took more or less time than planned."
        accessory={<Button variant="link" label="Clear" onPress={() => onChange(null)} />}
        value={arrival.reading}
        error={error}
        onChange={(reading) => onChange({ ...arrival, reading })}
      />
      {input.tzOffsetHours !== 0 && (
        <SegmentedControl
          label="Arrival time zone"
          segments={ZONE_SEGMENTS}
          value={arrival.zone}
          onChange={(zone) => onChange({ ...arrival, zone })}
        />
      )}
      {actualSpeed && (
        <>
          <Columns>
            <Figure
              label="Average while moving"
              value={formatSpeed(actualSpeed.movingSpeed, unit)}
            />
            {result.stopMin > 0 && (
              <Figure
                label="Average with stops"
                value={formatSpeed(actualSpeed.overallSpeed, unit)}
              />
            )}
          </Columns>
          <FieldHint>{describeActualSpeed(actualSpeed, input)}</FieldHint>
        </>
      )}
    </Card>
  );
}

import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { ACTUAL_SPEED_HELP } from '@/domain/chartText';
import { formatSpeed } from '@/domain/quantityFormat';
import type { TripInput } from '@/domain/tripRecords';

import { ValidatedIncrementField } from './ValidatedIncrementField';

/** Frames the bars with their tooltip and the control that changes their increment. */
export function BarChartCard({
  input,
  children,
}: PropsWithChildren<{ input: TripInput }>): ReactElement {
  const [isFieldShown, setIsFieldShown] = useState(false);
  return (
    <Card variant="form">
      <Field
        label="Time by speed"
        help={`Each bar is the whole trip at one speed, stops included.\n\n${ACTUAL_SPEED_HELP}`}
        accessory={
          <Button
            variant="link"
            icon={isFieldShown ? 'chevron-up' : 'options-outline'}
            label={`Steps of ${formatSpeed(input.chartIncrement, input.distanceUnit)}`}
            onPress={() => setIsFieldShown(!isFieldShown)}
          />
        }
      >
        {children}
      </Field>
      {isFieldShown && <ValidatedIncrementField unit={input.distanceUnit} />}
    </Card>
  );
}

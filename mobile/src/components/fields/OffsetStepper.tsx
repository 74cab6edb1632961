import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatOffset,
  MAX_OFFSET_HOURS,
  MIN_OFFSET_HOURS,
  stepOffsetHours,
} from '@/domain/zoneOffset';

import { AppText } from '../AppText';
import { Field } from './Field';
import { FieldBox } from './FieldBox';
import { StepButton } from './StepButton';

const LABEL = 'Time zone';

interface OffsetStepperProps {
  hours: number;
  onChange: (hours: number) => void;
}

/** The destination's time zone offset. A stepper, since numeric fields take no minus sign. */
export function OffsetStepper({ hours, onChange }: OffsetStepperProps): ReactElement {
  function stepOffset(direction: 1 | -1): void {
    onChange(stepOffsetHours(hours, direction));
  }

  return (
    <Field
      label={LABEL}
      help="How many hours the clocks at your destination are ahead of (+) or behind (−) the clocks at your start, from −12 to +14. Find distance suggests it for you."
    >
      <FieldBox>
        <StepButton
          variant="plain"
          label={LABEL}
          direction={-1}
          disabled={hours <= MIN_OFFSET_HOURS}
          onStep={stepOffset}
        />
        <AppText role="status" aria-live="polite" variant="strong" centered style={styles.value}>
          {formatOffset(hours)}
        </AppText>
        <StepButton
          variant="plain"
          label={LABEL}
          direction={1}
          disabled={hours >= MAX_OFFSET_HOURS}
          onStep={stepOffset}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });

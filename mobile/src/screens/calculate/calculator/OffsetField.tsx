import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { Field } from '@/components/fields/Field';
import { FieldBox } from '@/components/fields/FieldBox';
import { FieldHint } from '@/components/fields/FieldHint';
import { StepButton } from '@/components/fields/StepButton';
import {
  describeOffset,
  formatOffset,
  MAX_OFFSET_HOURS,
  MIN_OFFSET_HOURS,
  stepOffsetHours,
} from '@/domain/zoneOffset';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { RootState } from '@/store/rootReducer';
import { selectOffsetSuggestion, selectTripInput } from '@/store/tripSelectors';
import { offsetChanged } from '@/store/tripSlice';

const LABEL = 'Time zone';

const selectOffsetHours = (state: RootState): number => selectTripInput(state).tzOffsetHours;

export function OffsetField(): ReactElement {
  const dispatch = useAppDispatch();
  const hours = useAppSelector(selectOffsetHours);

  function stepOffset(direction: 1 | -1): void {
    dispatch(offsetChanged(stepOffsetHours(hours, direction)));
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

export function OffsetHint(): ReactElement {
  const dispatch = useAppDispatch();
  const hours = useAppSelector(selectOffsetHours);
  const suggestion = useAppSelector(selectOffsetSuggestion, shallowEqual);
  if (!suggestion) return <FieldHint>{describeOffset(hours)}</FieldHint>;

  const action = {
    label: `Use ${formatOffset(suggestion.hours)}`,
    onPress: (): void => void dispatch(offsetChanged(null)),
  };
  return (
    <FieldHint action={suggestion.hours === hours ? undefined : action}>
      {suggestion.description}
    </FieldHint>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });

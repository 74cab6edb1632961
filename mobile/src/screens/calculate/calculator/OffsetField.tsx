import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { FieldHint } from '@/components/fields/FieldHint';
import { OffsetStepper } from '@/components/fields/OffsetStepper';
import { describeOffset, formatOffset } from '@/domain/zoneOffset';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { RootState } from '@/store/rootReducer';
import { selectOffsetSuggestion, selectTripInput } from '@/store/tripSelectors';
import { offsetChanged } from '@/store/tripSlice';

const selectOffsetHours = (state: RootState): number => selectTripInput(state).tzOffsetHours;

export function OffsetField(): ReactElement {
  const dispatch = useAppDispatch();
  const hours = useAppSelector(selectOffsetHours);
  return <OffsetStepper hours={hours} onChange={(value) => dispatch(offsetChanged(value))} />;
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

import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/NumberField';
import { stepChartIncrement } from '@/domain/settings';
import { SPEED_LABELS } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { chartIncrementTyped } from '@/store/tripSlice';

interface ChartIncrementFieldProps extends Pick<FieldProps, 'error' | 'ref'> {
  /** Shown instead of the trip's increment. */
  value?: string;
  /** Called instead of changing the trip's increment. */
  onChangeText?: (text: string) => void;
}

export function ChartIncrementField({
  value,
  onChangeText,
  ...fieldProps
}: ChartIncrementFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const increment = useDraft((draft) => value ?? draft.chartIncrement);
  const speedLabel = useDraft((draft) => SPEED_LABELS[draft.distanceUnit]);
  return (
    <NumberField
      {...fieldProps}
      label="Chart increment"
      help={`The comparison chart shows four speeds below yours and four above it, this many ${speedLabel} apart.`}
      kind="integer"
      value={increment}
      unit={speedLabel}
      onChangeText={onChangeText ?? ((text) => dispatch(chartIncrementTyped(text)))}
      getSteppedValue={(direction) => stepChartIncrement(increment, direction)}
    />
  );
}

import { memo, type ReactElement, useState } from 'react';

import { NumberField } from '@/components/fields/NumberField';
import { MAX_STOP_COUNT, STOP_LIMIT_MESSAGE } from '@/domain/stops';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { stopsChanged } from '@/store/tripSlice';

import type { FieldCardProps } from './cardProps';

export const StopCountField = memo(function StopCountField({
  scroller,
  error,
}: FieldCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const countText = useDraft((draft) => draft.stopCount);
  const [wasLimitExceeded, setWasLimitExceeded] = useState(false);
  const count = Number(countText);

  function changeCount(text: string): void {
    setWasLimitExceeded(Number(text) > MAX_STOP_COUNT);
    dispatch(stopsChanged({ stopCount: text && String(Math.min(Number(text), MAX_STOP_COUNT)) }));
  }

  return (
    <NumberField
      ref={scroller.attachField('stopCount')}
      label="Stops"
      help={`How many times you will stop for fuel, food or rest: up to ${MAX_STOP_COUNT}. Change them on the way to update your arrival.`}
      kind="integer"
      value={countText}
      unit={count === 1 ? 'stop' : 'stops'}
      error={error}
      notice={wasLimitExceeded && count === MAX_STOP_COUNT ? STOP_LIMIT_MESSAGE : undefined}
      onChangeText={changeCount}
      // + stays enabled at the limit, so that pressing it says why nothing changes.
      getSteppedValue={(direction) => (count + direction < 0 ? null : count + direction)}
    />
  );
});

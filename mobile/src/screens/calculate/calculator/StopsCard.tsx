import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { MinutesField } from '@/components/fields/MinutesField';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import { MINUTES_PER_DAY } from '@/domain/duration';
import type { StopMode } from '@/domain/stops';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { stopMinutesTyped, stopModeSwitched, stopsChanged } from '@/store/tripSlice';

import type { FieldCardProps } from './cardProps';
import { StopCountField } from './StopCountField';
import type { FieldScroller } from './useFieldScroller';
import type { FieldMessages } from './useTripForm';

const MODE_SEGMENTS: Segment<StopMode>[] = [
  { value: 'average', label: 'Average' },
  { value: 'each', label: 'Each stop' },
];

function AverageStopField({ scroller, error }: FieldCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const minutes = useDraft((draft) => draft.avgStopMin);
  return (
    <MinutesField
      ref={scroller.attachField('avgStopMin')}
      label="Minutes per stop"
      help={`How long a typical stop lasts, from leaving the road to rejoining it: up to ${MINUTES_PER_DAY} minutes. It counts once for every stop.`}
      value={minutes}
      error={error}
      onChangeText={(avgStopMin) => dispatch(stopsChanged({ avgStopMin }))}
    />
  );
}

const SingleStopField = memo(function SingleStopField({
  index,
  scroller,
  error,
}: FieldCardProps & { index: number }): ReactElement {
  const dispatch = useAppDispatch();
  const minutes = useDraft((draft) => draft.stopMins[index] ?? '');
  return (
    <MinutesField
      ref={scroller.attachField(`stopMin${index}`)}
      label={`Stop ${index + 1}`}
      help={`How long this stop lasts: up to ${MINUTES_PER_DAY} minutes. A night’s sleep is a stop too, and 12 hours is 720 minutes.`}
      value={minutes}
      error={error}
      onChangeText={(text) => dispatch(stopMinutesTyped({ index, text }))}
    />
  );
});

/** Takes each message as a prop of its own, so that memoisation compares them by value. */
export const StopsCard = memo(function StopsCard({
  scroller,
  ...messages
}: FieldMessages & { scroller: FieldScroller }): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useDraft((draft) => draft.stopMode);
  const count = useDraft((draft) => Number(draft.stopCount));
  return (
    <Card variant="form">
      <StopCountField scroller={scroller} error={messages.stopCount} />
      <SegmentedControl
        label="Stop durations"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={(stopMode) => dispatch(stopModeSwitched(stopMode))}
      />
      {mode === 'average' && count > 0 && (
        <AverageStopField scroller={scroller} error={messages.avgStopMin} />
      )}
      {mode === 'each' &&
        Array.from({ length: count }, (_, index) => (
          <SingleStopField
            key={index}
            index={index}
            scroller={scroller}
            error={messages[`stopMin${index}`]}
          />
        ))}
    </Card>
  );
});

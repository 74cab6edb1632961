import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { MinutesField } from '@/components/fields/MinutesField';
import { PopupSheet } from '@/components/PopupSheet';
import { MINUTES_PER_DAY } from '@/domain/duration';
import { validateStopMinutes } from '@/domain/fieldRules';
import { getStopMinutes, removeStop, setStopMinutes, stepStopMinutes } from '@/domain/stopEdits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { editStops } from '@/store/routeThunks';

interface StopPopupProps {
  stopIndex: number;
  onClose: () => void;
}

export function StopPopup({ stopIndex, onClose }: StopPopupProps): ReactElement {
  const dispatch = useAppDispatch();
  const minutes = useDraft((draft) => getStopMinutes(draft, stopIndex));

  function removeThisStop(): void {
    onClose();
    dispatch(editStops((plan) => removeStop(plan, stopIndex)));
  }

  return (
    <PopupSheet title={`Stop ${stopIndex + 1}`} onClose={onClose}>
      <MinutesField
        label="Minutes at this stop"
        help={`Up to ${MINUTES_PER_DAY} minutes. The Calculator shows the same stop, under Each stop.`}
        value={minutes}
        error={validateStopMinutes(minutes)?.message}
        getSteppedValue={(direction) => stepStopMinutes(minutes, direction)}
        onChangeText={(text) =>
          dispatch(editStops((plan) => setStopMinutes(plan, stopIndex, text)))
        }
      />
      <Columns>
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Remove stop"
          onPress={removeThisStop}
        />
        <Button label="Done" onPress={onClose} />
      </Columns>
    </PopupSheet>
  );
}

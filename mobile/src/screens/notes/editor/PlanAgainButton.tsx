import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useLocale } from '@/components/localeContext';
import type { TripInput } from '@/domain/tripRecords';
import { toTripDraft } from '@/domain/tripResolution';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { tripLoaded } from '@/store/tripSlice';

interface PlanAgainButtonProps {
  input: TripInput;
  onLoaded: () => void;
}

/** Loads `input` into the Calculator, leaving now. Asks first if that replaces a started trip. */
export function PlanAgainButton({ input, onLoaded }: PlanAgainButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { timeZone } = useLocale();
  const hasStartedTrip = useDraft((draft) => draft.distance.text !== '' || draft.speed.text !== '');
  const [isConfirming, setIsConfirming] = useState(false);

  function loadTrip(): void {
    setIsConfirming(false);
    dispatch(tripLoaded({ ...toTripDraft(input, timeZone), departure: { mode: 'now' } }));
    onLoaded();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="repeat-outline"
        label="Plan this trip again"
        onPress={hasStartedTrip ? () => setIsConfirming(true) : loadTrip}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Replace your current trip?"
          message="This note’s trip takes the place of the one you are planning, and leaves now."
          confirmLabel="Replace"
          onConfirm={loadTrip}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

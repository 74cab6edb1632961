import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { DISTANCE_UNITS, SPEED_LABELS } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { unitToggled } from '@/store/tripSlice';

/** The trip's one mi/km toggle. `quantity` changes only its labels. */
export const UnitToggle = memo(function UnitToggle({
  quantity,
}: {
  quantity: 'distance' | 'speed';
}): ReactElement {
  const dispatch = useAppDispatch();
  const selectedUnit = useDraft((draft) => draft.distanceUnit);
  return (
    <SegmentedControl
      label="Units"
      segments={DISTANCE_UNITS.map((unit) => ({
        value: unit,
        label: quantity === 'speed' ? SPEED_LABELS[unit] : unit,
      }))}
      value={selectedUnit}
      onChange={(distanceUnit) => dispatch(unitToggled({ distanceUnit }))}
    />
  );
});

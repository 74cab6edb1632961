import { memo, type ReactElement } from 'react';

import { DistanceUnitToggle } from '@/components/fields/DistanceUnitToggle';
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
    <DistanceUnitToggle
      quantity={quantity}
      value={selectedUnit}
      onChange={(distanceUnit) => dispatch(unitToggled({ distanceUnit }))}
    />
  );
});

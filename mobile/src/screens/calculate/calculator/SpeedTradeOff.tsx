import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { FieldHint } from '@/components/fields/FieldHint';
import { describeDuration } from '@/domain/duration';
import { formatSpeed } from '@/domain/quantityFormat';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { selectSpeedEffect } from '@/store/tripSelectors';

function Minutes({ count, color }: { count: number; color: 'lost' | 'saved' }): ReactElement {
  return (
    <AppText variant="strongHint" color={color}>
      {count === 0 ? 'under 1 min' : describeDuration(count)}
    </AppText>
  );
}

/** What one chart increment slower costs, and one faster saves. */
export function SpeedTradeOff(): ReactElement | null {
  const { slowerCostMin = null, fasterSavingMin = null } = useAppSelector(selectSpeedEffect) ?? {};
  const increment = useDraft((draft) =>
    formatSpeed(Number(draft.chartIncrement), draft.distanceUnit),
  );
  if (fasterSavingMin === null) return null;
  return (
    <FieldHint>
      {slowerCostMin !== null && (
        <>
          {increment} slower costs <Minutes count={slowerCostMin} color="lost" />.{' '}
        </>
      )}
      {increment} faster saves <Minutes count={fasterSavingMin} color="saved" />.
    </FieldHint>
  );
}

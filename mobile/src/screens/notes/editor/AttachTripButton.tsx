import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/components/localeContext';
import { createTripSnapshot, type TripSnapshot } from '@/domain/tripSnapshot';
import { getTripTitle } from '@/domain/tripTitle';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCalculatedTrip } from '@/store/tripSelectors';

interface AttachTripButtonProps {
  onAttach: (snapshot: TripSnapshot) => void;
}

/** Hidden while the Calculator has no result. */
export function AttachTripButton({ onAttach }: AttachTripButtonProps): ReactElement | null {
  const locale = useLocale();
  const trip = useAppSelector(selectCalculatedTrip);
  if (!trip) return null;
  return (
    <ListGroup>
      <ListRow
        icon="attach-outline"
        title="Attach your current trip"
        detail={getTripTitle(trip.input)}
        trailingIcon="add"
        onPress={() => onAttach(createTripSnapshot(trip, locale))}
      />
    </ListGroup>
  );
}

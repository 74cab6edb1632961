import type { ReactElement } from 'react';

import { StatusView } from '@/components/StatusView';

/** Shown when an edit elsewhere in the app has left the trip without a result. */
export function IncompleteTrip({ onEdit }: { onEdit: () => void }): ReactElement {
  return (
    <StatusView
      icon="calculator-outline"
      title="The trip has changed"
      message="A detail is missing or out of range. Check it to see your arrival."
      action={{ label: 'Check the trip', onPress: onEdit }}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';

export function NewTripButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmNewTrip(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="refresh-outline"
        label="New trip"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Start a new trip?"
          message="This clears the distance, speed, departure and stops. Your car’s fuel economy and price stay."
          confirmLabel="Clear trip"
          onConfirm={confirmNewTrip}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

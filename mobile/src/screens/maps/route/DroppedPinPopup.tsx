import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { PopupSheet } from '@/components/PopupSheet';
import { DROPPED_PIN_LABEL, type EndpointName } from '@/domain/addresses';

interface DroppedPinPopupProps {
  onSelect: (name: EndpointName) => void;
  onClose: () => void;
}

export function DroppedPinPopup({ onSelect, onClose }: DroppedPinPopupProps): ReactElement {
  function selectEndpoint(name: EndpointName): void {
    onSelect(name);
    onClose();
  }

  return (
    <PopupSheet title={DROPPED_PIN_LABEL} onClose={onClose}>
      <Columns>
        <Button
          variant="secondary"
          icon="navigate-outline"
          label="Start here"
          onPress={() => selectEndpoint('start')}
        />
        <Button
          variant="secondary"
          icon="flag-outline"
          label="End here"
          onPress={() => selectEndpoint('end')}
        />
      </Columns>
    </PopupSheet>
  );
}

import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that discards something. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onClose={onCancel}>
      <AppText color="label">{message}</AppText>
      <Columns>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      </Columns>
    </Dialog>
  );
}

import { memo, type ReactElement, useState } from 'react';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';

interface InfoButtonProps {
  title: string;
  help: string;
}

/** The (i) icon and the tooltip that it opens. */
export const InfoButton = memo(function InfoButton({ title, help }: InfoButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={`About ${title}`}
        color="label"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <AppText color="label">{help}</AppText>
        </Dialog>
      )}
    </>
  );
});

import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

interface MailActionsProps {
  canOpenMail: boolean;
  copiedItem: 'message' | 'address';
  onOpenMail: () => void;
  onCopy: () => void;
}

/**
 * A phone reports only whether some app handles `mailto:`, not whether it has an account. So
 * copying is always offered, and becomes the main action when mail cannot open.
 */
export function MailActions({
  canOpenMail,
  copiedItem,
  onOpenMail,
  onCopy,
}: MailActionsProps): ReactElement {
  const mailProps = { icon: 'mail-outline', label: 'Open mail app', onPress: onOpenMail } as const;
  const copyProps = { icon: 'copy-outline', label: `Copy ${copiedItem}`, onPress: onCopy } as const;
  return (
    <>
      {!canOpenMail && (
        <Banner
          icon="mail-unread-outline"
          tone="warning"
          message={`Mail isn’t set up on this phone. Copy the ${copiedItem} and paste it wherever you write email.`}
        />
      )}
      <Button {...(canOpenMail ? mailProps : copyProps)} />
      <Button {...(canOpenMail ? copyProps : mailProps)} variant="secondary" />
    </>
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import type { SaveError } from './useNoteDraft';

const MESSAGES: Record<SaveError, string> = {
  empty: 'Add a title or some text first.',
  sizeLimit: 'Couldn’t save: your notes have reached their size limit.',
  storage: 'Couldn’t save this note. Check that your phone has free space, then try again.',
};

interface SaveErrorBannerProps {
  error: SaveError;
  onOpenCleanup: () => void;
}

export function SaveErrorBanner({ error, onOpenCleanup }: SaveErrorBannerProps): ReactElement {
  return (
    <Banner
      icon="alert-circle"
      tone="error"
      message={MESSAGES[error]}
      action={error === 'sizeLimit' ? { label: 'Make room', onPress: onOpenCleanup } : undefined}
    />
  );
}

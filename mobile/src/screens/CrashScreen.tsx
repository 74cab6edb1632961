import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Page } from '@/components/Page';
import { StatusView } from '@/components/StatusView';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title="Thereby">
      <StatusView
        icon="warning-outline"
        tone="error"
        title="Something went wrong"
        message="Your trip and saved notes are still on this phone."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { NO_ROUTE_MESSAGE } from '@/domain/routeText';
import { OFFLINE_MESSAGE } from '@/services/geoService';

interface RouteFailureBannerProps {
  failure: 'offline' | 'noRoute';
  onRetry: () => void;
  onDismiss?: () => void;
}

export function RouteFailureBanner({
  failure,
  onRetry,
  onDismiss,
}: RouteFailureBannerProps): ReactElement {
  return failure === 'offline' ? (
    <Banner
      icon="cloud-offline-outline"
      tone="error"
      message={OFFLINE_MESSAGE}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : (
    <Banner
      icon="trail-sign-outline"
      tone="error"
      message={NO_ROUTE_MESSAGE}
      action={onDismiss && { label: 'Dismiss', onPress: onDismiss }}
    />
  );
}

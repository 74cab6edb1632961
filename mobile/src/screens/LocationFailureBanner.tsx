import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useAppDispatch } from '@/hooks/useAppStore';
import { LOCATION_FAILURE_MESSAGES, type LocationFailure } from '@/services/location';
import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

interface LocationFailureBannerProps {
  failure: LocationFailure;
  onRetry: () => void;
}

export function LocationFailureBanner({
  failure,
  onRetry,
}: LocationFailureBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { location } = useServices();

  function openSettings(): void {
    location.openSettings().catch(() => dispatch(toastShown('Couldn’t open Settings.')));
  }

  return (
    <Banner
      icon="location-outline"
      tone="warning"
      message={LOCATION_FAILURE_MESSAGES[failure]}
      action={
        failure === 'unavailable'
          ? { label: 'Try again', onPress: onRetry }
          : { label: 'Settings', onPress: openSettings }
      }
    />
  );
}

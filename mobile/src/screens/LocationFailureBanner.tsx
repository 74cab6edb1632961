import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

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
  const [isInSettings, setIsInSettings] = useState(false);

  // Only after Settings: Android's permission dialog also returns the app to the foreground.
  const handleReturn = useEffectEvent(() => {
    setIsInSettings(false);
    onRetry();
  });
  useEffect(() => {
    if (!isInSettings) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleReturn();
    });
    return () => subscription.remove();
  }, [isInSettings]);

  function openSettings(): void {
    setIsInSettings(true);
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

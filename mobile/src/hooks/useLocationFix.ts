import type { Coordinate } from '@thereby/contract';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LocationFailure } from '@/services/location';
import { useServices } from '@/services/services';

export interface LocationFix {
  isLocating: boolean;
  failure: LocationFailure | null;
  request: () => void;
  /** Discards the fix in progress and forgets a failure. */
  cancel: () => void;
}

/** Takes one location fix on request. */
export function useLocationFix(onFound: (coordinate: Coordinate) => void): LocationFix {
  const { location } = useServices();
  const [status, setStatus] = useState<LocationFailure | 'locating' | null>(null);
  const handleFound = useEffectEvent(onFound);
  const isLocating = status === 'locating';

  useEffect(() => {
    if (!isLocating) return undefined;
    let isCancelled = false;
    void location.getCurrentLocation().then((result) => {
      if (isCancelled) return;
      setStatus(result.status === 'found' ? null : result.status);
      if (result.status === 'found') handleFound(result.coordinate);
    });
    return () => {
      isCancelled = true;
    };
  }, [isLocating, location]);

  return {
    isLocating,
    failure: isLocating ? null : status,
    request: () => setStatus('locating'),
    cancel: () => setStatus(null),
  };
}

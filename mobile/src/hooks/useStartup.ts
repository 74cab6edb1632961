import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '@/services/services';
import { type AppStore, loadStore } from '@/store/loadStore';
import { FONT_ASSETS } from '@/theme/fontAssets';

/** The store, once the stored records and the fonts have loaded. */
export function useStartup(services: Services): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadStore(services), loadAsync(FONT_ASSETS)])
      .then(([loadedStore]) => setStore(loadedStore))
      .catch(showBoundary)
      .finally(services.hideSplash);
  }, [services, showBoundary]);

  return store;
}

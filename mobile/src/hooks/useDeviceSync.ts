import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/duration';
import { syncWithDevice } from '@/store/tripThunks';

import { useAppDispatch } from './useAppStore';

/** Rereads the clock and locale on each minute, and when the app returns to the foreground. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function syncAndSchedule(): void {
      clearTimeout(timer);
      dispatch(syncWithDevice());
      timer = setTimeout(syncAndSchedule, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }

    syncAndSchedule();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncAndSchedule();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}

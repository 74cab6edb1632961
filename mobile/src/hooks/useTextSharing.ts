import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';

/** Returns a function that opens the system share sheet and reports a failure in a toast. */
export function useTextSharing(): (text: string) => void {
  const dispatch = useAppDispatch();
  const { shareText } = useServices();
  return (text) => {
    shareText(text).catch(() => dispatch(toastShown('Couldn’t open sharing. Try again.')));
  };
}

import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

/** Returns a function that opens a `tel:` URL, and shows a toast on a device without a dialer. */
export function usePhoneDialer(): (phoneUrl: string) => void {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  return (phoneUrl) => {
    links.openUrl(phoneUrl).catch(async () => {
      // iOS also rejects when the user cancels its call prompt.
      const hasDialer = await links.canOpenUrl(phoneUrl).catch(() => false);
      if (!hasDialer) dispatch(toastShown('This device can’t make calls.'));
    });
  };
}

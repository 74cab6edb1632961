import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';

/** Returns a function that opens an http(s) page and reports a failure in a toast. */
export function useWebPageOpener(): (url: string) => void {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  return (url) => {
    links.openWebPage(url).catch(() => dispatch(toastShown('Couldn’t open that page. Try again.')));
  };
}

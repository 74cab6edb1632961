import { createContext, useContext } from 'react';

import type { DeviceLocale } from '@/domain/locale';

export const LocaleContext = createContext<DeviceLocale | null>(null);

export function useLocale(): DeviceLocale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale was called outside LocaleContext');
  return locale;
}

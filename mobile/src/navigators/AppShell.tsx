import type { ReactElement } from 'react';

import { LocaleContext } from '@/components/localeContext';
import { Toast } from '@/components/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { selectLocale } from '@/store/deviceSlice';
import { selectToastMessage, toastDismissed } from '@/store/toastSlice';

import { RootTabs } from './RootTabs';

function CurrentToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectToastMessage);
  return message === null ? null : (
    <Toast message={message} onTimeout={() => dispatch(toastDismissed())} />
  );
}

/** The tabs and what lies over them, kept in step with the device's clock and locale. */
export function AppShell(): ReactElement {
  const locale = useAppSelector(selectLocale);
  useDeviceSync();
  return (
    <LocaleContext value={locale}>
      <RootTabs />
      <CurrentToast />
    </LocaleContext>
  );
}

import { useEffect, useState } from 'react';

import { buildMailtoUrl, type MailDraft } from '@/domain/mailto';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

/** Both functions report a failure in a toast, and resolve to whether they succeeded. */
interface ContactMail {
  /** False once no app handles `mailto:`, or opening it has failed. */
  canOpenMail: boolean;
  openComposer: (draft: MailDraft) => Promise<boolean>;
  copyToClipboard: (text: string, confirmation: string) => Promise<boolean>;
}

/** Writes to the contact address through the mail app, with the clipboard as the fallback. */
export function useContactMail(): ContactMail {
  const dispatch = useAppDispatch();
  const { appInfo, links, copyText } = useServices();
  const [canOpenMail, setCanOpenMail] = useState(true);

  useEffect(() => {
    links
      .canOpenUrl(`mailto:${appInfo.contactEmail}`)
      .then(setCanOpenMail, () => setCanOpenMail(false));
  }, [appInfo, links]);

  async function openComposer(draft: MailDraft): Promise<boolean> {
    try {
      await links.openUrl(buildMailtoUrl(appInfo.contactEmail, draft));
      setCanOpenMail(true);
      return true;
    } catch {
      setCanOpenMail(false);
      dispatch(toastShown('Couldn’t open a mail app.'));
      return false;
    }
  }

  async function copyToClipboard(text: string, confirmation: string): Promise<boolean> {
    try {
      await copyText(text);
      dispatch(toastShown(confirmation));
      return true;
    } catch {
      dispatch(toastShown('Couldn’t copy. Try again.'));
      return false;
    }
  }

  return { canOpenMail, openComposer, copyToClipboard };
}

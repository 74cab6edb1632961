import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkService } from '@/services/links';

export const systemLinks: LinkService = {
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  canOpenUrl: canOpenURL,
  async openUrl(url) {
    await openURL(url);
  },
};

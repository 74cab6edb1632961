import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { systemLinks } from '@/platform/links';
import { copyText } from '@/platform/textSharing';
import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { getBrowserLocale } from './browserLocale';
import { showSharedText } from './browserSharing';

const services: Services = {
  storage: AsyncStorage,
  getLocale: getBrowserLocale,
  links: systemLinks,
  shareText: showSharedText,
  copyText,
  hideSplash: () => document.getElementById('splash')?.remove(),
  DateTimePicker: BrowserDateTimePicker,
};

registerRootComponent(() => <App services={services} />);

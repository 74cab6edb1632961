import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import { createHttpGeoService } from '@/platform/httpGeoService';
import { systemLinks } from '@/platform/links';
import { copyText } from '@/platform/textSharing';
import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { getBrowserLocale } from './browserLocale';
import { browserLocation } from './browserLocation';
import { browserPrinting } from './browserPrinting';
import { showSharedText } from './browserSharing';
import { EXAMPLE_CONTACT_EMAIL } from './exampleSettings';
import { LeafletMapView } from './map/LeafletMapView';
import { version } from '../../mobile/package.json';

const services: Services = {
  appInfo: { version, contactEmail: EXAMPLE_CONTACT_EMAIL },
  storage: AsyncStorage,
  geo: createHttpGeoService(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000'),
  location: browserLocation,
  getLocale: getBrowserLocale,
  links: systemLinks,
  shareText: showSharedText,
  copyText,
  printing: browserPrinting,
  createId: randomUUID,
  hideSplash: () => document.getElementById('splash')?.remove(),
  DateTimePicker: BrowserDateTimePicker,
  MapView: LeafletMapView,
};

registerRootComponent(() => <App services={services} />);

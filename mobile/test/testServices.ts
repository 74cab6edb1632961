import { randomUUID } from 'node:crypto';

import { US_LOCALE } from './locales';
import { createLocalGeoService } from './localGeoService';
import { createMemoryStorage } from './memoryStorage';
import { TestMapView } from './TestMapView';

export function createTestServices(overrides = {}) {
  return {
    appInfo: { version: '1.2.3', contactEmail: 'contact@example.com' },
    storage: createMemoryStorage(),
    geo: createLocalGeoService(),
    location: {
      getCurrentLocation: jest.fn(async () => ({
        status: 'found',
        coordinate: { lat: 39.74, lon: -104.98 },
      })),
      openSettings: jest.fn(async () => {}),
    },
    getLocale: jest.fn(() => US_LOCALE),
    links: {
      openWebPage: jest.fn(async () => {}),
      canOpenUrl: jest.fn(async () => true),
      openUrl: jest.fn(async () => {}),
    },
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    printing: { printDocument: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    createId: randomUUID,
    hideSplash: jest.fn(),
    DateTimePicker: jest.fn(() => null),
    MapView: TestMapView,
    ...overrides,
  };
}

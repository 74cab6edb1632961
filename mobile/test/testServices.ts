import { US_LOCALE } from './locales';
import { createMemoryStorage } from './memoryStorage';

export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    getLocale: jest.fn(() => US_LOCALE),
    links: {
      openWebPage: jest.fn(async () => {}),
      canOpenUrl: jest.fn(async () => true),
      openUrl: jest.fn(async () => {}),
    },
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    hideSplash: jest.fn(),
    DateTimePicker: jest.fn(() => null),
    ...overrides,
  };
}

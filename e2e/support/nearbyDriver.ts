import { expect } from '@playwright/test';

import { API_URL } from './environment';
import { test as baseTest } from './routeDriver';

export const NEARBY_URL_PATTERN = `${API_URL}/nearby?*`;
export const BUSINESS_URL_PATTERN = `${API_URL}/business?*`;
export const LOCATED_IN_DENVER = {
  permissions: ['geolocation'],
  geolocation: { latitude: 39.73, longitude: -104.96 },
};

/** Ways to make the requests that match `urlPattern` fail. Each returns the function that ends it. */
export const REQUEST_FAILURES = {
  'airplane mode': async (page) => {
    await page.context().setOffline(true);
    return () => page.context().setOffline(false);
  },
  'a server error': async (page, urlPattern) => {
    await page.route(urlPattern, (route) => route.fulfill({ status: 500 }));
    return () => page.unroute(urlPattern);
  },
};

/** Drives Nearby and Business Detail. */
function createNearbyDriver(page, app) {
  const nearby = {
    rows: page.getByTestId('place-row'),
    sheet: page.getByTestId('map-sheet').filter({ visible: true }),
    pins: page.getByRole('group', { name: 'Map' }).getByRole('button'),

    async open() {
      await app.openTab('Maps');
      await app.selectOption('Nearby');
    },

    async openWithPlaces(options) {
      await app.open(options);
      await nearby.open();
      await expect(nearby.rows.first()).toBeVisible();
    },

    async searchAddress(text) {
      await app.fillFields({ 'Search a town or address': text });
      await page.keyboard.press('Enter');
    },

    /** Ends with a pause, so that the release is not a fling. */
    async dragPointer({ x, y }, deltaX, deltaY) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
      await page.waitForTimeout(200);
      await page.mouse.up();
    },
  };
  return nearby;
}

export const test = baseTest.extend({
  nearby: ({ page, app }, use) => use(createNearbyDriver(page, app)),
});

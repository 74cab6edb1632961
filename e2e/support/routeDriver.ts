import { expect } from '@playwright/test';

import { API_URL } from './environment';
import { test as baseTest } from './fixtures';

export const ROUTE_URL_PATTERN = `${API_URL}/route?*`;
export const OFFLINE_MESSAGE = 'No connection — enter distance manually';

const SLIDER_THUMB_SIZE = 26;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the Distance screen and the route map. */
export function createRouteDriver(page, app) {
  const routeMap = {
    callout: page.getByTestId('map-callout'),
    totals: page.getByTestId('route-totals'),
    rows: page.getByTestId('itinerary-row'),
    slider: page.getByRole('slider'),
    pill: app.getButton(/^Change route: /),
    getPin: (name) => app.getButton(`${name} pin`),

    async estimateDistance(start, end) {
      await app.pressButton('Find distance');
      await app.fillFields({ 'Start address': start, 'End address': end });
      await app.pressButton('Estimate');
    },

    async showRoute(start, end) {
      await routeMap.estimateDistance(start, end);
      await app.pressButton('Show route map');
      await routeMap.expectFramed();
    },

    /** The page point at `fraction` of the slider's travel. */
    async getSliderPoint(fraction) {
      const { x, y, width, height } = await routeMap.slider.boundingBox();
      return {
        x: x + SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * fraction,
        y: y + height / 2,
      };
    },

    async slideTo(fraction) {
      await routeMap.slider.hover();
      const { x, y } = await routeMap.getSliderPoint(fraction);
      await page.mouse.down();
      await page.mouse.move(x, y, { steps: 4 });
      await page.mouse.up();
    },

    async dragPin(name, deltaX, deltaY) {
      await routeMap.getPin(name).hover();
      const { x, y } = await getCenter(routeMap.getPin(name));
      await page.mouse.down();
      await page.mouse.move(x + deltaX, y + deltaY, { steps: 4 });
      await page.mouse.up();
    },

    async dropPin(position, buttonName) {
      await page.getByRole('group', { name: 'Map', exact: true }).hover({ position });
      await page.mouse.down();
      await expect(app.getButton(buttonName)).toBeVisible();
      await page.mouse.up();
      await app.pressButton(buttonName);
    },

    /** Whether the whole pin is on screen, below the pill and above the sheet. */
    async isPinUncovered(name) {
      const [pin, pill, sheet] = await Promise.all(
        [routeMap.getPin(name), routeMap.pill, page.getByTestId('map-sheet').first()].map(
          (locator) => locator.boundingBox(),
        ),
      );
      return (
        pin.x >= 0 &&
        pin.x + pin.width <= page.viewportSize().width &&
        pin.y >= pill.y + pill.height &&
        pin.y + pin.height <= sheet.y
      );
    },

    async expectFramed() {
      await expect(routeMap.callout).toBeVisible();
      await expect
        .poll(() => Promise.all(['Start', 'End'].map(routeMap.isPinUncovered)))
        .toEqual([true, true]);
    },

    /** Holds back route replies until the returned function is called. */
    async deferRoutes() {
      let releaseRoutes;
      const released = new Promise((resolve) => (releaseRoutes = resolve));
      await page.route(ROUTE_URL_PATTERN, (route) => released.then(() => route.fallback()));
      return releaseRoutes;
    },
  };
  return routeMap;
}

export const test = baseTest.extend({
  routeMap: ({ page, app }, use) => use(createRouteDriver(page, app)),
});

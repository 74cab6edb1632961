import { API_URL, APP_URL } from './support/environment';
import { expect } from './support/fixtures';
import {
  LOCATED_IN_DENVER,
  NEARBY_URL_PATTERN,
  REQUEST_FAILURES,
  test,
} from './support/nearbyDriver';
import { getCenter, OFFLINE_MESSAGE } from './support/routeDriver';

const DENIED_MESSAGE = 'Thereby isn’t allowed to use your location.';
const MAP_POINT = { x: 30, y: 330 };

/** Waits until `pinName` is midway between the chips and the sheet. */
async function expectCentered({ app, nearby }, pinName) {
  await expect(async () => {
    const pin = await getCenter(app.getButton(pinName));
    const chip = await app.getOption('Gas station').boundingBox();
    const sheet = await nearby.sheet.boundingBox();
    const middleY = (chip.y + chip.height + sheet.y) / 2;
    expect(Math.hypot(pin.x - sheet.width / 2, pin.y - middleY)).toBeLessThan(10);
  }).toPass({ timeout: 15_000 });
}

test.describe('Nearby with location denied', () => {
  test.use({ permissions: [] });

  test('shows a banner and asks for a place', async ({ app, nearby }) => {
    await app.open();
    await nearby.open();
    await expect(app.getText(DENIED_MESSAGE)).toBeVisible();
    await expect(app.getButton('Settings')).toBeVisible();
    await expect(app.getHeading('Where should we look?')).toBeVisible();
    await app.expectAccessible();

    await nearby.searchAddress('memphis');
    await expect(app.getText('Within 3.1 mi of Memphis, TN')).toBeVisible();
    await expectCentered({ app, nearby }, 'Search centre');
  });

  test('shows a banner and centres on the saved start address', async ({
    app,
    nearby,
    routeMap,
  }) => {
    await app.open();
    await routeMap.showRoute('Chicago', 'Memphis');
    await app.restart();
    await nearby.open();
    await expect(app.getText(DENIED_MESSAGE)).toBeVisible();
    await expect(app.getText('Within 3.1 mi of your start (Chicago, IL)')).toBeVisible();
    await expect(nearby.rows.first()).toBeVisible();
    await expectCentered({ app, nearby }, 'Search centre');
  });
});

test.describe('with location allowed', () => {
  test.use(LOCATED_IN_DENVER);

  test('the map centres on the user, with a pin for each row', async ({ app, nearby }) => {
    await nearby.openWithPlaces();
    await expectCentered({ app, nearby }, 'Your location');
    await expect(nearby.pins).toHaveCount((await nearby.rows.count()) + 1);
    await expect(nearby.pins.last()).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('each of the twelve chips searches its category within 5 km', async ({ page, nearby }) => {
    await nearby.openWithPlaces();
    const chips = await page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio').all();
    const categories = new Set();
    for (const chip of chips.reverse()) {
      const [response] = await Promise.all([
        page.waitForResponse(NEARBY_URL_PATTERN),
        chip.click(),
      ]);
      const { category, radius, limit } = Object.fromEntries(new URL(response.url()).searchParams);
      expect([response.status(), radius, limit]).toEqual([200, '5000', '20']);
      categories.add(category);
    }
    expect(categories.size).toBe(12);
  });

  test('distances follow the Calculator’s unit', async ({ app, nearby }) => {
    await app.open();
    await app.selectOption('km');
    await nearby.open();
    await expect(app.getText('Within 5 km of your location')).toBeVisible();
    await expect(nearby.rows.first()).toContainText(/\d\.\d km/);
  });

  test('a pan offers "Search this area", which moves the search', async ({ app, page, nearby }) => {
    await nearby.openWithPlaces({ now: null });
    await expect(app.getButton('Search this area')).toBeHidden();
    await nearby.dragPointer(MAP_POINT, 200, 0);
    const [request] = await Promise.all([
      page.waitForRequest(NEARBY_URL_PATTERN),
      app.pressButton('Search this area'),
    ]);
    expect(Number(new URL(request.url()).searchParams.get('lon'))).toBeLessThan(-104.97);
    await expectCentered({ app, nearby }, 'Search centre');
    await expect(app.getButton('Search this area')).toBeHidden();
  });

  test('"Use my location" returns from a searched place', async ({ app, nearby }) => {
    await nearby.openWithPlaces();
    await nearby.searchAddress('Zurich');
    await expect(app.getText('of Zürich, Switzerland')).toBeVisible();
    await app.pressButton('Use my location');
    await expectCentered({ app, nearby }, 'Your location');
    await expect(app.getField('Search a town or address')).toBeEmpty();
  });

  test('"Nearby here" searches at the route’s marker each time', async ({
    app,
    page,
    routeMap,
  }) => {
    await app.open();
    await routeMap.showRoute('Chicago', 'Memphis');
    const latitudes = [];
    for (const fraction of [0.1, 0.9]) {
      await app.selectOption('Route');
      await routeMap.slideTo(fraction);
      const [request] = await Promise.all([
        page.waitForRequest(NEARBY_URL_PATTERN),
        app.pressButton('Nearby here'),
      ]);
      await expect(app.getText('of the point on your route')).toBeVisible();
      latitudes.push(Math.round(new URL(request.url()).searchParams.get('lat')));
    }
    expect(latitudes).toEqual([41, 36]);
  });

  test('Route and Nearby each keep their camera and selection', async ({
    app,
    nearby,
    routeMap,
  }) => {
    const expectPinAt = (pin, { x, y }) =>
      expect
        .poll(() => getCenter(pin))
        .toEqual({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
    await app.open({ now: null });
    await routeMap.showRoute('Chicago', 'Memphis');
    await nearby.dragPointer(MAP_POINT, 60, 20);
    const startPoint = await getCenter(routeMap.getPin('Start'));
    await app.selectOption('Nearby');
    await app.selectOption('Lodging');
    await nearby.rows.nth(1).click();
    await app.pressButton('Back');
    await nearby.dragPointer(MAP_POINT, 80, -30);
    const positionPoint = await getCenter(app.getButton('Your location'));

    await app.selectOption('Route');
    await expectPinAt(routeMap.getPin('Start'), startPoint);
    await app.selectOption('Nearby');
    await expectPinAt(app.getButton('Your location'), positionPoint);
    await expect(app.getOption('Lodging')).toBeChecked();
    await expect(nearby.rows.nth(1)).toHaveAccessibleName(/selected$/);
  });

  test('dragging the sheet down leaves only its header', async ({ app, nearby }) => {
    await nearby.openWithPlaces({ now: null });
    await nearby.dragPointer(await getCenter(app.getButton('Expand list of places')), 0, 230);
    await expect(nearby.rows.first()).not.toBeInViewport({ ratio: 0.1 });
    await expect(app.getHeading(/gas stations$/)).toBeInViewport();
  });

  test('the sheet’s handle expands the list', async ({ app, nearby }) => {
    await nearby.openWithPlaces();
    await expect(nearby.rows.nth(6)).not.toBeInViewport();
    await app.pressButton('Expand list of places');
    await expect(nearby.rows.nth(6)).toBeInViewport();
  });

  test('a search shows that it is loading, then that nothing is nearby', async ({
    app,
    page,
    nearby,
  }) => {
    await nearby.openWithPlaces();
    let holdRoute;
    const heldRoute = new Promise((resolve) => (holdRoute = resolve));
    await page.route(NEARBY_URL_PATTERN, holdRoute);
    await app.selectOption('Lodging');
    await expect(app.getHeading('Looking nearby')).toBeVisible();
    await (await heldRoute).fulfill({ json: [] });
    await expect(app.getHeading('Nothing nearby in this category')).toBeVisible();
  });

  for (const [cause, startFailure] of Object.entries(REQUEST_FAILURES)) {
    test(`after ${cause}, Retry is in view on a small phone and loads the places`, async ({
      app,
      page,
      nearby,
    }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await nearby.openWithPlaces();
      const endFailure = await startFailure(page, NEARBY_URL_PATTERN);
      await app.selectOption('Restaurant');
      await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
      await expect(app.getButton('Retry')).toBeInViewport({ ratio: 1 });
      await endFailure();
      await app.pressButton('Retry');
      await expect(app.getHeading(/restaurants$/)).toBeVisible();
    });
  }

  test('the maps call no host but the app and its backend', async ({ app, page, nearby }) => {
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await nearby.openWithPlaces();
    await nearby.rows.first().click();
    await expect(app.getText('Read or write reviews')).toBeVisible();
    expect(origins).toEqual(new Set([APP_URL, API_URL]));
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`Nearby and Business Detail are accessible in ${colorScheme}`, async ({
      app,
      page,
      nearby,
    }) => {
      await page.emulateMedia({ colorScheme });
      await nearby.openWithPlaces();
      await nearby.rows.first().click();
      await expect(app.getHeading('Opening hours')).toBeVisible();
      await app.expectAccessible();
      await app.pressButton('Back');
      await expect(app.getText('© OpenStreetMap contributors')).toBeVisible();
      await app.expectAccessible();
    });
  }
});

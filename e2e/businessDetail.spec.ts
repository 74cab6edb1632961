import { expect } from './support/fixtures';
import {
  BUSINESS_URL_PATTERN,
  LOCATED_IN_DENVER,
  REQUEST_FAILURES,
  test,
} from './support/nearbyDriver';
import { OFFLINE_MESSAGE } from './support/routeDriver';

/** The dev backend's nearest gas station, which has full details. */
const STATION = { name: 'Flying Pig Fuel', address: '777 Pretend Parkway' };

test.use(LOCATED_IN_DENVER);
test.beforeEach(({ nearby }) => nearby.openWithPlaces());

test('a pin opens its business with details and photos', async ({ app, page, nearby }) => {
  await nearby.pins.last().click();
  await expect(app.getHeading(STATION.name)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Rated [\d.]+ out of 5$/ })).toBeVisible();
  await expect(app.getText(/^\d+ reviews · \$+$/)).toBeVisible();
  await expect(app.getText('Open 24 hours')).toBeVisible();
  await expect(app.getText('Opens reviews.example.com')).toBeVisible();
  await expect(page.getByAltText(`Photo 1 of ${STATION.name}`)).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('the map data shows before the details arrive', async ({ app, page, nearby }) => {
  await page.route(BUSINESS_URL_PATTERN, () => {});
  await nearby.rows.first().click();
  await expect(app.getText('Getting details')).toBeVisible();
  await expect(app.getText(STATION.address)).toBeVisible();
});

test('a place without a match shows the map data only', async ({ app, page, nearby }) => {
  await page.route(BUSINESS_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await nearby.rows.first().click();
  await expect(app.getText('No reviews or opening hours are listed')).toBeVisible();
  await expect(app.getText(STATION.address)).toBeVisible();
  await expect(app.getButton('Retry')).toBeHidden();
});

for (const [cause, startFailure] of Object.entries(REQUEST_FAILURES)) {
  test(`after ${cause}, Retry loads the details`, async ({ app, page, nearby }) => {
    const endFailure = await startFailure(page, BUSINESS_URL_PATTERN);
    await nearby.rows.first().click();
    await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
    await endFailure();
    await app.pressButton('Retry');
    await expect(app.getHeading('Opening hours')).toBeVisible();
  });
}

test('Directions leads through Distance to the route map', async ({ app, nearby, routeMap }) => {
  await nearby.rows.first().click();
  await app.pressButton('Directions');
  await expect(app.getField('End address')).toHaveValue(STATION.name);
  await app.fillFields({ 'Start address': 'Boulder' });
  await app.pressButton('Estimate');
  await app.pressButton('Show route map');
  await expect(routeMap.pill).toContainText(STATION.name);
  await routeMap.expectFramed();
});

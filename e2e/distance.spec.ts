import { expect } from './support/fixtures';
import { OFFLINE_MESSAGE, ROUTE_URL_PATTERN, test } from './support/routeDriver';

const DISTANCE_FIGURE = /^Distance by road: /;

test.beforeEach(({ app }) => app.open());

test('both addresses are prefilled after a restart', async ({ app, routeMap }) => {
  await routeMap.estimateDistance('Denver', 'Las Vegas');
  await expect(app.getFigure(DISTANCE_FIGURE)).toBeVisible();

  await app.restart();
  await app.pressButton('Find distance');

  await expect(app.getField('Start address')).toHaveValue('Denver');
  await expect(app.getField('End address')).toHaveValue('Las Vegas');
});

test.describe('offline', () => {
  test.beforeEach(async ({ app, context, routeMap }) => {
    await context.setOffline(true);
    await routeMap.estimateDistance('Denver', 'Las Vegas');
    await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test('the Calculator still works', async ({ app }) => {
    await app.pressButton('Back');
    await app.fillFields({ Distance: '300', 'Average speed': '60' });
    await app.pressButton('Calculate');

    await expect(app.getFigure('Total trip time: 5:00')).toBeVisible();
  });

  test('Retry succeeds once the connection is back', async ({ app, context }) => {
    await app.expectAccessible();
    await context.setOffline(false);

    await app.pressButton('Retry');

    await expect(app.getFigure(DISTANCE_FIGURE)).toBeVisible();
  });
});

test('Estimate is busy until a stalled request times out', async ({ app, page, routeMap }) => {
  await page.route(ROUTE_URL_PATTERN, () => {});

  await routeMap.estimateDistance('Denver', 'Las Vegas');

  await expect(app.getButton('Estimate')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
});

test('the matched places show which Portland is meant', async ({ app, page, routeMap }) => {
  await routeMap.estimateDistance('portland', 'portland maine');

  await expect(page.getByTestId('start-match')).toHaveText('Portland, OR');
  await expect(page.getByTestId('end-match')).toHaveText('Portland, ME');
  await app.expectAccessible();
});

test('an unknown address is not found', async ({ app, routeMap }) => {
  await routeMap.estimateDistance('Denver', 'Qzxwv');

  await expect(app.getText('Address not found')).toHaveCount(1);
});

test('an ocean has no drivable route', async ({ app, routeMap }) => {
  await routeMap.estimateDistance('Denver', 'Honolulu');

  await expect(app.getText('No drivable route')).toBeVisible();
});

test('Back from the map’s Distance screen returns to the map', async ({ app }) => {
  await app.openTab('Maps');
  await app.pressButton('Find a route');

  await app.pressButton('Back');

  await expect(app.getButton('Find a route')).toBeVisible();
});

test('Use this distance opens the Calculator from the Maps tab too', async ({ app }) => {
  await app.openTab('Maps');
  await app.pressButton('Find a route');
  await app.fillFields({ 'Start address': 'Phoenix', 'End address': 'Denver' });
  await app.pressButton('Estimate');

  await app.pressButton('Use this distance');

  await expect(app.getText('Phoenix, AZ to Denver, CO')).toBeVisible();
});

test.describe('after Use this distance', () => {
  let route;

  test.beforeEach(async ({ app, page, routeMap }) => {
    const response = page.waitForResponse(ROUTE_URL_PATTERN);
    await routeMap.estimateDistance('Phoenix', 'Denver');
    route = await (await response).json();
    await app.pressButton('Use this distance');
  });

  test('the distance converts from the exact metres', async ({ app }) => {
    await app.selectOption('km');

    await expect(app.getField('Distance')).toHaveValue(
      String(Math.round(route.distanceMeters / 100) / 10),
    );
  });

  test('the time zone offset is suggested and names both zones', async ({ app }) => {
    await expect(app.getText('Denver (MDT) is 1 hour ahead of Phoenix (MST).')).toBeVisible();
  });

  test('the "This route" preset is the router’s average speed', async ({ app }) => {
    await app.getText('This route').click();

    const expectedMph = route.distanceMeters / 1609.344 / (route.durationSec / 3600);
    await expect(app.getField('Average speed')).toHaveValue(expectedMph.toFixed(0));
  });

  test('Results names both places', async ({ app }) => {
    await app.fillFields({ 'Average speed': '60' });
    await app.pressButton('Calculate');

    await expect(app.getHeading('Results')).toBeVisible();
    await expect(app.getText('Denver, CO')).toBeVisible();
    await expect(app.getText('Phoenix, AZ')).toBeVisible();
  });

  test('a distance typed over it wins', async ({ app }) => {
    await app.fillFields({ Distance: '300', 'Average speed': '60' });
    await app.pressButton('Calculate');

    await expect(app.getFigure('Total trip time: 5:00')).toBeVisible();
  });
});

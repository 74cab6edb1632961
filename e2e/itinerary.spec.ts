import { API_URL } from './support/environment';
import { expect } from './support/fixtures';
import { ROUTE_URL_PATTERN, test } from './support/routeDriver';

const SIX_HUNDRED_MILES = 600 * 1609.344;
const MEMPHIS = { latitude: 35.14953, longitude: -90.04898 };
const DENVER = { latitude: 39.74, longitude: -104.98 };

async function expectRows(routeMap, expectedLabels) {
  await expect
    .poll(() => routeMap.rows.evaluateAll((rows) => rows.map((row) => row.ariaLabel)))
    .toEqual(expectedLabels);
}

// 600 mi at 60 mph with two 30 min stops, leaving at 08:00. The backend's line is kept.
test.beforeEach(async ({ app, page, routeMap }) => {
  await page.route(ROUTE_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), distanceMeters: SIX_HUNDRED_MILES },
    });
  });
  await app.open({ now: '2027-06-15T14:30:00-05:00' });
  await app.fillFields({ 'Average speed': '60', Stops: '2', 'Minutes per stop': '30' });
  await app.pickDateTime('Departure', '2027-06-15T08:00');
  await routeMap.showRoute('Chicago', 'Memphis');
});

test('the itinerary has a clock time for the start, each stop and the end', async ({
  app,
  routeMap,
}) => {
  await expectRows(routeMap, [
    'Chicago, IL, 08:00',
    'Stop 1, 200 mi · 30 min, 11:20',
    'Stop 2, 400 mi · 30 min, 15:10',
    'Memphis, TN, 19:00',
  ]);
  await app.expectAccessible();
});

test('after Use this distance, Results arrives when the itinerary does', async ({
  app,
  routeMap,
}) => {
  await expect(routeMap.totals).toContainText('Not in your trip yet.');
  await app.pressButton('Use this distance');
  await expect(routeMap.totals).toContainText('In your trip');

  await app.openTab('Calculate');
  await app.pressButton('Back');
  await app.pressButton('Calculate');

  await expect(app.getFigure(/^There by .* 19:00, destination time$/)).toBeVisible();
});

test('the map follows the Calculator’s unit', async ({ app, routeMap }) => {
  await app.openTab('Calculate');
  await app.selectOption('km');
  await app.openTab('Maps');

  await expect(routeMap.totals).toContainText('965.6 km');
  await expect(routeMap.callout).toContainText('483 km in · 483 km to go');
});

test('sliding shows the clock and both distances', async ({ routeMap }) => {
  await routeMap.slideTo(0.75);

  await expect(routeMap.callout).toContainText('Here by 16:30 CDT');
  await expect(routeMap.callout).toContainText('450 mi in · 150 mi to go');
});

test('a tap on the line moves the marker there', async ({ page, routeMap }) => {
  const { x, y } = await page
    .locator('.route-line')
    .first()
    .evaluate((path) => {
      const point = path
        .getPointAtLength(path.getTotalLength() * 0.84)
        .matrixTransform(path.getScreenCTM());
      return { x: point.x, y: point.y };
    });

  await page.mouse.click(x, y);

  await expect(routeMap.slider).toHaveAttribute('aria-valuenow', /^8[2-7]$/);
});

test('a tapped stop pin shows its time', async ({ routeMap }) => {
  await routeMap.getPin('Stop 1').click();

  await expect(routeMap.callout).toContainText('Here by 11:20 CDT');
});

test('Nearby here searches around the marker', async ({ app, page, routeMap }) => {
  await routeMap.slideTo(1);
  const request = page.waitForRequest(`${API_URL}/nearby?*`);

  await app.pressButton('Nearby here');

  const { searchParams } = new URL((await request).url());
  expect(Number(searchParams.get('lat'))).toBeCloseTo(MEMPHIS.latitude, 2);
});

test.describe('stops', () => {
  test('Add stop inserts one at the marker', async ({ app, routeMap }) => {
    await routeMap.slideTo(0.25);

    await app.pressButton('Add stop');

    await expectRows(routeMap, [
      'Chicago, IL, 08:00',
      'Stop 1, 150 mi · 30 min, 10:30',
      'Stop 2, 200 mi · 30 min, 11:50',
      'Stop 3, 400 mi · 30 min, 15:40',
      'Memphis, TN, 19:30',
    ]);
  });

  test('a tenth stop is refused', async ({ app, routeMap }) => {
    for (let stopCount = 2; stopCount < 10; stopCount += 1) await app.pressButton('Add stop');

    await expect(app.getText('Up to 9 stops')).toBeVisible();
    await expect(routeMap.rows.filter({ hasText: 'Stop' })).toHaveCount(9);
  });

  test('a stop moved to the marker is still there after a restart', async ({
    app,
    page,
    routeMap,
  }) => {
    await routeMap.slideTo(0.75);
    await app.pressButton('Move stop');
    await page.getByRole('dialog').getByText('Stop 1').click();

    await app.restart();
    await app.openTab('Maps');

    await expect(routeMap.rows).toContainText(['Chicago', '400 mi', '450 mi', 'Memphis']);
  });

  test('a dragged stop pin snaps to the line', async ({ routeMap }) => {
    await routeMap.dragPin('Stop 2', -30, 90);

    await expect(routeMap.rows.nth(2)).toContainText('600 mi');
  });

  test('changing one stop’s minutes switches the Calculator to Each stop', async ({ app }) => {
    await app.pressButton('Edit stop 2');
    await app.fillFields({ 'Minutes at this stop': '45' });
    await app.expectAccessible();
    await app.pressButton('Done');

    await app.openTab('Calculate');
    await app.pressButton('Back');

    await expect(app.getField('Stop 1')).toHaveValue('30');
    await expect(app.getField('Stop 2')).toHaveValue('45');
  });

  test('a stop is removed from its row', async ({ app, routeMap }) => {
    await app.pressButton('Edit stop 1');

    await app.pressButton('Remove stop');

    await expectRows(routeMap, [
      'Chicago, IL, 08:00',
      'Stop 1, 400 mi · 30 min, 14:40',
      'Memphis, TN, 18:30',
    ]);
  });
});

test.describe('I’m here now', () => {
  test.use({ permissions: ['geolocation'] });

  test('at mile 300 at 14:30 the arrival is 20:00, an hour late', async ({ app, routeMap }) => {
    await routeMap.slideTo(0.5);

    await app.pressButton('I’m here now');

    await expect(app.getFigure('Now there by Tue, Jun 15 · 20:00, CDT')).toBeVisible();
    await expect(app.getText('1:00 late. The plan was 19:00 CDT.')).toBeVisible();
    await app.expectAccessible();
  });

  test('a marker that was never moved counts only once it is confirmed', async ({ app }) => {
    await app.pressButton('I’m here now');

    await app.pressButton('At the marker, 300 mi in');

    await expect(app.getText('300 mi and 1 stop to go')).toBeVisible();
  });

  test('a location fix on the route gives the arrival from there', async ({ app, context }) => {
    await context.setGeolocation(MEMPHIS);
    await app.pressButton('I’m here now');

    await app.pressButton('Use my location');

    await expect(app.getText('4:30 early.')).toBeVisible();
  });

  test('a fix far from the route says so and gives no arrival', async ({ app, context }) => {
    await context.setGeolocation(DENVER);
    await app.pressButton('I’m here now');

    await app.pressButton('Use my location');

    await expect(app.getText(/You are about \d+ mi from this route/)).toBeVisible();
    await expect(app.getText('Now there by')).toBeHidden();
  });
});

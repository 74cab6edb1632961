import { expect } from './support/fixtures';
import { getCenter, OFFLINE_MESSAGE, ROUTE_URL_PATTERN, test } from './support/routeDriver';

/** On the map, away from the line and the pins of Denver to Las Vegas. */
const OPEN_GROUND = { x: 90, y: 170 };

test.beforeEach(({ app }) => app.open());

test('without a route the map leads to Distance', async ({ app }) => {
  await app.openTab('Maps');
  await expect(app.getHeading('Where will you be at lunch?')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Find a route');

  await expect(app.getField('Start address')).toBeVisible();
});

test.describe('on the empty map', () => {
  // Both lie in the United States in the map's opening view.
  const START_POINT = { x: 55, y: 275 };
  const END_POINT = { x: 95, y: 270 };

  test.beforeEach(async ({ app, routeMap }) => {
    await app.openTab('Maps');
    await routeMap.dropPin(START_POINT, 'Start here');
  });

  test('two long presses make a route', async ({ routeMap }) => {
    await routeMap.dropPin(END_POINT, 'End here');

    await routeMap.expectFramed();
  });

  test('a dropped start carries over to Distance', async ({ app, routeMap }) => {
    await routeMap.pill.click();

    await expect(app.getField('Start address')).toHaveValue('Dropped pin');
  });
});

test('a route that starts where it ends is shown but cannot be used', async ({ app, routeMap }) => {
  await routeMap.showRoute('Denver', 'Denver');

  await expect(routeMap.totals).toContainText('The start and the end are the same place.');
  await expect(app.getButton('Use this distance')).toBeDisabled();
});

test('a route across 180° is framed the short way round', async ({ routeMap }) => {
  await routeMap.showRoute('-16.5, 179.8', '-16.6, -179.95');

  const [start, end] = await Promise.all(
    ['Start', 'End'].map((name) => getCenter(routeMap.getPin(name))),
  );
  expect(end.x - start.x).toBeGreaterThan(200);
});

test('a north-south route is framed on a 320 × 568 screen', async ({ page, routeMap }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await routeMap.showRoute('Chicago', 'Memphis');

  await expect(routeMap.slider).toBeInViewport({ ratio: 1 });
});

test.describe('with a route', () => {
  const getPinSpan = async (routeMap) =>
    (await getCenter(routeMap.getPin('Start'))).x - (await getCenter(routeMap.getPin('End'))).x;

  async function startPan(page) {
    await page.mouse.move(OPEN_GROUND.x, OPEN_GROUND.y);
    await page.mouse.down();
    await page.mouse.move(OPEN_GROUND.x + 200, OPEN_GROUND.y, { steps: 5 });
  }

  test.beforeEach(({ routeMap }) => routeMap.showRoute('Denver', 'Las Vegas'));

  for (const [buttonName, expectedScale] of [
    ['Zoom in', 2],
    ['Zoom out', 0.5],
  ]) {
    test(`${buttonName} scales the map by ${expectedScale}`, async ({ app, routeMap }) => {
      const initialSpan = await getPinSpan(routeMap);

      await app.pressButton(buttonName);

      await expect
        .poll(async () => (await getPinSpan(routeMap)) / initialSpan)
        .toBeCloseTo(expectedScale, 1);
    });
  }

  test('Fit route undoes a pan', async ({ app, page, routeMap }) => {
    await startPan(page);
    await page.mouse.up();
    await expect.poll(() => routeMap.isPinUncovered('Start')).toBe(false);

    await app.pressButton('Fit route');

    await routeMap.expectFramed();
  });

  test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('a pinch zooms the map', async ({ page, routeMap }) => {
      const initialSpan = await getPinSpan(routeMap);
      const devTools = await page.context().newCDPSession(page);
      const sendTouches = (type, xs) =>
        devTools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: xs.map((x) => ({ x, y: OPEN_GROUND.y })),
        });

      await sendTouches('touchStart', [100, 160]);
      for (const spread of [10, 20, 30, 40])
        await sendTouches('touchMove', [100 - spread, 160 + spread]);
      await sendTouches('touchEnd', []);

      await expect.poll(() => getPinSpan(routeMap)).toBeGreaterThan(initialSpan * 1.5);
    });
  });

  test('a tapped row brings its pin back into view', async ({ page, routeMap }) => {
    await startPan(page);
    await page.mouse.up();

    await routeMap.rows.first().click();

    await expect(routeMap.callout).toContainText('0 mi in');
    expect(await routeMap.isPinUncovered('Start')).toBe(true);
  });

  test('a route that arrives during a pan does not move the map', async ({
    app,
    page,
    routeMap,
  }) => {
    const releaseRoutes = await routeMap.deferRoutes();
    await app.pressButton('Swap start and end');
    await startPan(page);
    const pannedCenter = await getCenter(routeMap.getPin('Start'));

    releaseRoutes();

    await expect(routeMap.rows.first()).toContainText('Las Vegas, NV');
    expect(await getCenter(routeMap.getPin('Start'))).toEqual(pannedCenter);
  });

  test('dragging the end pin routes again', async ({ routeMap }) => {
    await routeMap.dragPin('End', 80, 30);

    await expect(routeMap.rows).toContainText(['Denver, CO', 'Dropped pin']);
    await routeMap.expectFramed();
  });

  test('a long press sets a new start', async ({ routeMap }) => {
    await routeMap.dropPin(OPEN_GROUND, 'Start here');

    await expect(routeMap.rows).toContainText(['Dropped pin', 'Las Vegas, NV']);
  });

  test('the Distance screen left open in the other tab follows a moved pin', async ({
    app,
    routeMap,
  }) => {
    await routeMap.dragPin('End', 80, 30);
    await expect(routeMap.rows.last()).toContainText('Dropped pin');

    await app.openTab('Calculate');

    await expect(app.getField('End address')).toHaveValue('Dropped pin');
  });

  for (const [status, expectedMessage] of [
    [404, 'No drivable route'],
    [500, OFFLINE_MESSAGE],
  ]) {
    test(`after a ${status} for a dragged pin the old route stays`, async ({
      app,
      page,
      routeMap,
    }) => {
      await page.route(ROUTE_URL_PATTERN, (route) => route.fulfill({ status }));
      const initialSpan = await getPinSpan(routeMap);

      await routeMap.dragPin('End', 80, 30);

      await expect(app.getText(expectedMessage)).toBeVisible();
      await expect(routeMap.rows).toContainText(['Denver, CO', 'Las Vegas, NV']);
      await expect.poll(() => getPinSpan(routeMap)).toBeCloseTo(initialSpan, -1);
    });
  }

  test('Retry repeats a failed swap', async ({ app, page, routeMap }) => {
    await page.route(ROUTE_URL_PATTERN, (route) => route.abort(), { times: 1 });
    await app.pressButton('Swap start and end');

    await app.pressButton('Retry');

    await expect(routeMap.rows).toContainText(['Las Vegas, NV', 'Denver, CO']);
  });

  test('after a restart the map loads the saved route', async ({ app, routeMap }) => {
    await app.restart();
    const releaseRoutes = await routeMap.deferRoutes();
    await app.openTab('Maps');
    await expect(app.getHeading('Finding your route')).toBeVisible();
    await app.expectAccessible();

    releaseRoutes();

    await routeMap.expectFramed();
  });

  test('a saved route that fails to load offers Retry', async ({ app, page, routeMap }) => {
    await app.restart();
    await page.route(ROUTE_URL_PATTERN, (route) => route.abort(), { times: 1 });
    await app.openTab('Maps');
    await expect(app.getHeading(OFFLINE_MESSAGE)).toBeVisible();

    await app.pressButton('Retry');

    await routeMap.expectFramed();
  });
});

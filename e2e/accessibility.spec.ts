import { mergeTests } from '@playwright/test';

import { test as nearbyTest } from './support/nearbyDriver';
import { test as routeTest } from './support/routeDriver';
import { visitEveryScreen } from './support/screenTour';

const test = mergeTests(nearbyTest, routeTest);

for (const [colorScheme, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 320, height: 568 }],
]) {
  test(`no screen has a serious axe violation in ${colorScheme} at ${viewport.width} wide`, async ({
    app,
    page,
    routeMap,
    nearby,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);

    await visitEveryScreen({ app, routeMap, nearby }, (name) =>
      test.step(name, app.expectAccessible),
    );
  });
}

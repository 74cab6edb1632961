import { APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('Calculator, Chart and Notes make no request once the app has loaded', async ({
  app,
  page,
}) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.open();
  await page.waitForLoadState('networkidle');
  const assetUrls = requestUrls.filter((url) => url.startsWith(APP_URL));

  await app.fillFields({ Distance: '300', 'Average speed': '60' });
  for (const name of ['Calculate', 'Comparison chart', 'Print', 'Back', 'Save as note', 'Save']) {
    await app.pressButton(name);
  }
  await expect(app.getButton(/^300 mi at 60 mph/)).toBeVisible();

  expect(requestUrls).toEqual(assetUrls);
});

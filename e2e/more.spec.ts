import { expect, test } from './support/fixtures';
import { openMorePage } from './support/moreTab';

const PAGE_PATHS = [
  ['More calculators'],
  ['More calculators', 'When to leave'],
  ['More calculators', 'Fill-up economy'],
  ['More calculators', 'Split the cost'],
  ['Blog'],
  ['Blog', 'Choosing an honest average speed'],
  ['Blog', 'What driving faster really saves'],
  ['Blog', 'Crossing time zones'],
  ['Settings'],
  ['Feedback'],
  ['Contact'],
  ['About'],
];

async function visitEveryPage(app, checkPage = async () => {}) {
  for (const rowTitles of PAGE_PATHS) {
    // A press on the active tab returns to the menu.
    await openMorePage(app, ...rowTitles);
    await expect(app.getHeading(rowTitles.at(-1))).toBeVisible();
    await checkPage();
  }
}

test.beforeEach(({ app }) => app.open());

for (const colorScheme of ['light', 'dark']) {
  test(`every More page is accessible in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openMorePage(app);
    await app.expectAccessible();

    await visitEveryPage(app, app.expectAccessible);
  });
}

test('no More page makes a request', async ({ app, page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await visitEveryPage(app);

  expect(requestUrls).toEqual([]);
});

test('a guide leads to the next one', async ({ app }) => {
  await openMorePage(app, 'Blog', 'Choosing', 'What driving faster');

  await expect(app.getHeading('What driving faster really saves')).toBeInViewport();
});

test.describe('Settings', () => {
  async function changeDefaults(app) {
    await openMorePage(app, 'Settings');
    await app.selectOption('Kilometres');
    await app.fillFields({ 'Default chart increment': '10' });
  }

  test('survive a restart', async ({ app }) => {
    await changeDefaults(app);

    await app.restart();
    await openMorePage(app);

    await expect(app.getText('Kilometres · chart steps of 10 km/h')).toBeVisible();
  });

  test('apply to a trip that has not been started', async ({ app }) => {
    await changeDefaults(app);

    await app.openTab('Calculate');

    await expect(app.getOption('km')).toBeChecked();
    await expect(app.getField('Chart increment')).toHaveValue('10');
  });

  test('leave a trip in progress as it is', async ({ app }) => {
    await app.fillFields({ Distance: '300' });
    await changeDefaults(app);

    await app.openTab('Calculate');

    await expect(app.getOption('mi')).toBeChecked();
  });

  test('set the unit of the guides’ figures', async ({ app }) => {
    await changeDefaults(app);

    await openMorePage(app, 'Blog', 'What driving faster');

    await expect(app.getFigure('100 to 120 km/h: 10 min')).toBeVisible();
  });
});

test.describe('a typed feedback message', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ app }) => {
    await openMorePage(app, 'Feedback');
    await app.fillFields({ Message: 'Please add ferries' });
  });

  test('is copied to the clipboard', async ({ app, page }) => {
    await app.pressButton('Copy message');

    await expect(app.getText('Message copied.')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      /^Please add ferries/,
    );
  });

  test('stays after Back and Keep writing', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Keep writing');

    await expect(app.getField('Message')).toHaveValue('Please add ferries');
  });

  test('is discarded after Back and Discard', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Discard');

    await expect(app.getHeading('More')).toBeVisible();
  });

  test('asks before a press on the More tab leaves it', async ({ app }) => {
    await app.openTab('More');

    await expect(app.getHeading('Discard your message?')).toBeVisible();
  });

  test('stays through a visit to another tab', async ({ app }) => {
    await app.openTab('Calculate');
    await app.openTab('More');

    await expect(app.getField('Message')).toHaveValue('Please add ferries');
  });

  test('is not mailed with a malformed reply address', async ({ app }) => {
    await app.fillFields({ 'Reply address': 'driver@' });

    await app.pressButton('Open mail app');

    await expect(app.getText('Enter one address')).toBeVisible();
    await expect(app.getField('Reply address')).toBeFocused();
  });
});

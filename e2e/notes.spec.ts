import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function calculateTrip(app, distance = '300') {
  await app.fillFields({
    Distance: distance,
    'Average speed': '60',
    'Fuel economy': '30',
    'Fuel price': '3.50',
  });
  await app.pressButton('Calculate');
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await calculateTrip(app);
  await app.pressButton('Save as note');
});

test('a result is saved with its snapshot, and deleted after confirmation', async ({ app }) => {
  await expect(app.getField('Title')).toHaveValue('300 mi at 60 mph');
  await app.fillFields({ Title: 'Lake weekend' });
  await app.pressButton('Save');
  await expect(app.getButton(/^Lake weekend/)).toContainText('There by 13:00');

  await app.pressButton('Delete Lake weekend');
  await app.pressButton('Delete');

  await expect(app.getHeading('No notes yet')).toBeVisible();
});

test('a snapshot reads the same after a restart in another zone and region', async ({
  app,
  browser,
  context,
}) => {
  await app.pressButton('Save');
  await expect(app.getHeading('Notes')).toBeVisible();
  const tokyoPage = await browser.newPage({
    timezoneId: 'Asia/Tokyo',
    storageState: await context.storageState(),
  });
  const tokyoApp = createAppDriver(tokyoPage);

  await tokyoApp.open({ locale: 'en-GB-u-hc-h12' });
  await tokyoApp.openTab('Notes');
  await tokyoApp.pressButton(/^300 mi at 60 mph Tue 15 Jun 2027 · 10:00 PM/);

  await expect(tokyoApp.getFigure('Start time zone: Tue, Jun 15 · 13:00')).toBeVisible();
  await expect(tokyoApp.getFigure('Fuel cost: $35.00')).toBeVisible();
  await tokyoPage.close();
});

test('unsaved text is still there after a visit to another tab', async ({ app }) => {
  await app.fillFields({ Note: 'Windy' });

  await app.openTab('Calculate');
  await app.openTab('Notes');

  await expect(app.getField('Note')).toHaveValue('Windy');
});

test('pressing the Notes tab asks before it discards unsaved text', async ({ app }) => {
  await app.fillFields({ Note: 'Windy' });

  await app.openTab('Notes');
  await app.pressButton('Keep editing');

  await expect(app.getField('Note')).toHaveValue('Windy');
});

test('the editor does not reopen on a later visit to the tab', async ({ app }) => {
  await app.pressButton('Save');

  await app.openTab('Calculate');
  await app.openTab('Notes');

  await expect(app.getHeading('Notes')).toBeVisible();
});

test('a second Save as note for the same trip returns to the unsaved text', async ({ app }) => {
  await app.fillFields({ Note: 'Windy' });

  await app.openTab('Calculate');
  await app.pressButton('Save as note');

  await expect(app.getField('Note')).toHaveValue('Windy');
});

test('a second Save as note for another trip keeps both notes', async ({ app }) => {
  await app.fillFields({ Note: 'Windy' });
  await app.openTab('Calculate');
  await app.pressButton('Back');
  await calculateTrip(app, '120');

  await app.pressButton('Save as note');
  await app.pressButton('Save');
  await expect(app.getField('Note')).toHaveValue('Windy');
  await app.pressButton('Save');

  await expect(app.getButton(/^\d+ mi at/)).toHaveText([/^300 mi.*Windy.*13:00/, /^120 mi.*10:00/]);
});

test('Plan this trip again opens the Calculator with the note’s trip', async ({ app }) => {
  await app.openTab('Calculate');
  await app.pressButton('Back');
  await calculateTrip(app, '120');
  await app.openTab('Notes');

  await app.pressButton('Plan this trip again');
  await app.pressButton('Replace');

  await expect(app.getField('Distance')).toHaveValue('300');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the editor, list and empty state are accessible in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await app.expectAccessible();

    for (const [buttonName, heading] of [
      ['Save', 'Notes'],
      ['Delete 300 mi at 60 mph', 'Delete this note?'],
      ['Delete', 'No notes yet'],
    ]) {
      await app.pressButton(buttonName);
      await expect(app.getHeading(heading)).toBeVisible();
      await app.expectAccessible();
    }
  });
}

import { expect, test } from './support/fixtures';

test('pasting "$1,200" into the distance shows 1200', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await page.evaluate(() => navigator.clipboard.writeText('$1,200'));

  await app.getField('Distance').press('ControlOrMeta+v');

  await expect(app.getField('Distance')).toHaveValue('1200');
});

test('an unreadable paste keeps the old value and shows the cause', async ({ app }) => {
  await app.open();
  await app.fillFields({ Distance: '300' });

  await app.fillFields({ Distance: '1.2.3' });

  await expect(app.getText('A number has only one decimal point.')).toBeVisible();
  await expect(app.getField('Distance')).toHaveValue('300');
});

for (const [locale, label, keys, expected] of [
  ['de-DE', 'Fuel price', '1,85', '1.85'],
  ['en-US', 'Distance', '1,200', '1200'],
  ['en-US', 'Distance', '1:30', '1'],
  ['en-US', 'Chart increment', '2.5', '2'],
]) {
  test(`typing ${keys} into ${label} on a ${locale} device leaves ${expected}`, async ({ app }) => {
    await app.open({ locale });
    await app.getField(label).click({ clickCount: 3 });

    await app.getField(label).pressSequentially(keys);

    await expect(app.getField(label)).toHaveValue(expected);
  });
}

test('the keypad writes its value into the field', async ({ app }) => {
  await app.open();
  await app.fillFields({ Distance: '999' });

  for (const name of [
    'Keypad for Distance',
    '4',
    '2',
    'Decimal point',
    '7',
    'Backspace',
    '5',
    'Done',
  ])
    await app.pressButton(name);

  await expect(app.getField('Distance')).toHaveValue('42.5');
});

test("an integer field's keypad has no decimal key", async ({ app }) => {
  await app.open();

  await app.pressButton('Keypad for Stops');

  await expect(app.getButton('Done')).toBeVisible();
  await expect(app.getButton('Decimal point')).toBeHidden();
});

test('dragging the keypad down closes it', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Keypad for Distance');

  await app.getHeading('Distance').hover();
  await page.mouse.down();
  await page.mouse.move(200, 700, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tooltip takes the focus, and its X returns it', async ({ app }) => {
  await app.open();
  await app.pressButton('About Average speed');
  await expect(app.getButton('Close')).toBeFocused();

  await app.pressButton('Close');

  await expect(app.getButton('About Average speed')).toBeFocused();
});

test('a tap outside closes a tooltip', async ({ app, page }) => {
  await app.open();
  await app.pressButton('About Average speed');
  await expect(app.getText('Your average while moving')).toBeVisible();

  await page.mouse.click(10, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

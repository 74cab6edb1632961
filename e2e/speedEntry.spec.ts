import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.fillFields({ Distance: '300', 'Average speed': '60' });
});

test('the km toggle converts both fields and keeps the arrival', async ({ app }) => {
  await app.selectOption('km');

  await expect(app.getField('Distance')).toHaveValue('482.8');
  await expect(app.getField('Average speed')).toHaveValue('96.6');
  await expect(app.getText('There by 13:00')).toBeVisible();
});

test('the other unit is shown beside the speed', async ({ app }) => {
  await expect(app.getText('96.6 km/h')).toBeVisible();

  await app.selectOption('km');

  await expect(app.getText('60 mph')).toBeVisible();
});

test('Keep my numbers relabels instead of converting', async ({ app }) => {
  await app.selectOption('km');

  await app.pressButton('Keep my numbers');

  await expect(app.getField('Distance')).toHaveValue('300');
  await expect(app.getField('Average speed')).toHaveValue('60');
  await expect(app.getOption('km')).toBeChecked();
});

test('a speed over the limit in km/h is an error until toggled back', async ({ app, page }) => {
  await app.fillFields({ 'Average speed': '150' });
  await app.selectOption('km');
  await expect(page.getByRole('alert')).toHaveText('Speed can be up to 200 km/h.');

  await app.selectOption('mi');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('presets are round in each unit', async ({ app }) => {
  await app.selectOption('Highway, 65 mph');
  await expect(app.getField('Average speed')).toHaveValue('65');

  await app.selectOption('km');
  await app.selectOption('Highway, 110 km/h');

  await expect(app.getField('Average speed')).toHaveValue('110');
});

test('− steps a converted speed to the next whole number', async ({ app }) => {
  await app.selectOption('km');

  await app.pressButton('Decrease Average speed');

  await expect(app.getField('Average speed')).toHaveValue('96');
});

test('holding + repeats up to the limit and stops on release', async ({ app, page }) => {
  await app.fillFields({ 'Average speed': '195' });
  await app.getButton('Increase Average speed').hover();

  await page.mouse.down();
  await expect(app.getField('Average speed')).toHaveValue('200');
  await page.mouse.up();
  await app.selectOption('Town, 30 mph');

  await expect(app.getField('Average speed')).toHaveValue('30');
});

test('a live line says what one increment slower costs and one faster saves', async ({ app }) => {
  await app.fillFields({ 'Chart increment': '10' });

  await expect(app.getText('10 mph slower costs 1 h. 10 mph faster saves 43 min.')).toBeVisible();
});

test('the keypad shows the driving time as the speed is typed', async ({ app }) => {
  for (const name of ['Keypad for Average speed', '7', '5']) await app.pressButton(name);

  await expect(app.getText('4:00 driving')).toBeVisible();
});

test("the keypad's toggle is the trip's unit toggle", async ({ app }) => {
  await app.pressButton('Keypad for Average speed');

  await app.selectOption('km/h');
  await app.pressButton('Done');

  await expect(app.getOption('km')).toBeChecked();
  await expect(app.getField('Average speed')).toHaveValue('96.6');
});

test('"Did you mean km/h?" rereads only the speed', async ({ app }) => {
  await app.fillFields({ 'Average speed': '110' });

  await app.pressButton('Did you mean km/h?');

  await expect(app.getField('Average speed')).toHaveValue('68.4');
  await expect(app.getField('Distance')).toHaveValue('300');
});

test('an unlikely speed does not block Calculate', async ({ app }) => {
  await app.fillFields({ 'Average speed': '100' });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Total trip time: 3:00')).toBeVisible();
});

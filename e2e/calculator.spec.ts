import { expect, test } from './support/fixtures';

const BASIC_TRIP = { Distance: '300', 'Average speed': '60' };

test.beforeEach(({ app }) => app.open());

test('300 mi at 60 mph from 08:00 takes 5:00 and arrives at 13:00 in both zones', async ({
  app,
}) => {
  await app.fillFields(BASIC_TRIP);

  await app.pressButton('Calculate');

  await expect(app.getFigure('Total trip time: 5:00')).toBeVisible();
  await expect(app.getFigure('There by Tue, Jun 15 · 13:00, destination time')).toBeVisible();
  await expect(app.getFigure('Start time zone: Tue, Jun 15 · 13:00')).toBeVisible();
});

test('three stops averaging 20 minutes add an hour', async ({ app }) => {
  await app.fillFields({ ...BASIC_TRIP, Stops: '3', 'Minutes per stop': '20' });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Stop time: 1:00')).toBeVisible();
  await expect(app.getFigure('Total trip time: 6:00')).toBeVisible();
  await expect(app.getFigure(/^There by .* 14:00/)).toBeVisible();
});

test('separate stops of 15 and 45 minutes add an hour', async ({ app }) => {
  await app.selectOption('Each stop');
  await app.fillFields({ ...BASIC_TRIP, Stops: '2', 'Stop 1': '15', 'Stop 2': '45' });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Stop time: 1:00')).toBeVisible();
});

for (const [method, raiseCount] of Object.entries({
  '+': (app) => app.pressButton('Increase Stops'),
  typing: (app) => app.fillFields({ Stops: '10' }),
  'the keypad': async (app) => {
    for (const name of ['Keypad for Stops', '1', '0']) await app.pressButton(name);
  },
})) {
  test(`a tenth stop by ${method} leaves 9 and says why`, async ({ app, page }) => {
    await app.fillFields({ Stops: '9' });

    await raiseCount(app);

    await expect(app.getText('Up to 9 stops')).toBeVisible();
    await expect(page.locator('input[aria-label="Stops"]')).toHaveValue('9');
  });
}

test('hidden stop durations return when the count is raised again', async ({ app }) => {
  await app.selectOption('Each stop');
  await app.fillFields({ Stops: '2', 'Stop 2': '45' });

  await app.pressButton('Decrease Stops');
  await app.pressButton('Increase Stops');

  await expect(app.getField('Stop 2')).toHaveValue('45');
});

test('a long stop is echoed in hours', async ({ app }) => {
  await app.fillFields({ Stops: '1', 'Minutes per stop': '720' });

  await expect(app.getText(/^12 h$/)).toBeVisible();
});

test('a drive across midnight shows the next day in both zones', async ({ app }) => {
  await app.fillFields(BASIC_TRIP);
  await app.pickDateTime('Departure', '2027-06-15T22:00');
  await app.getButton('Decrease Time zone').click({ clickCount: 4 });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Start time zone: Wed, Jun 16 · 03:00')).toBeVisible();
  await expect(app.getFigure('There by Wed, Jun 16 · 01:00, destination time')).toBeVisible();
});

test('300 mi at 30 MPG and 3.50 uses 10 gallons and costs 35.00', async ({ app }) => {
  await app.fillFields({ ...BASIC_TRIP, 'Fuel economy': '30', 'Fuel price': '3.50' });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Fuel used: 10 gal')).toBeVisible();
  await expect(app.getFigure('Fuel cost: $35.00')).toBeVisible();
});

test('a blank price hides the fuel cost', async ({ app }) => {
  await app.fillFields({ ...BASIC_TRIP, 'Fuel economy': '30' });

  await app.pressButton('Calculate');

  await expect(app.getFigure('Fuel used: 10 gal')).toBeVisible();
  await expect(app.getFigure(/^Fuel cost/)).toBeHidden();
});

test('a speed of 0 blocks Calculate and shows an error', async ({ app, page }) => {
  await app.fillFields({ ...BASIC_TRIP, 'Average speed': '0' });

  await app.pressButton('Calculate');

  await expect(page.getByRole('alert')).toHaveText('Speed must be more than 0 mph.');
  await expect(app.getHeading('Results')).toBeHidden();
});

test('Calculate scrolls the first invalid field into view', async ({ app, page }) => {
  await app.fillFields({ 'Average speed': '60', 'Chart increment': '99' });
  await expect(app.getField('Distance')).not.toBeInViewport();

  await app.pressButton('Calculate');

  await expect(page.getByRole('alert').filter({ hasText: 'Enter the distance.' })).toBeInViewport();
});

test('an error clears as soon as its field is corrected', async ({ app, page }) => {
  await app.pressButton('Calculate');
  await expect(page.getByRole('alert')).toHaveCount(2);

  await app.fillFields({ Distance: '300' });

  await expect(page.getByRole('alert')).toHaveText(['Enter your average speed.']);
});

test('the footer shows the arrival as soon as the input is valid', async ({ app }) => {
  await app.fillFields(BASIC_TRIP);

  await expect(app.getText('There by 13:00')).toBeVisible();
  await expect(app.getText('Tue, Jun 15 · 5:00 total')).toBeVisible();
});

test('Edit stops lands on the stops', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.fillFields(BASIC_TRIP);
  await app.pressButton('Calculate');

  await app.pressButton('Edit stops');

  await expect(app.getField('Stops')).toBeInViewport();
});

test('after Edit stops, Results says how far the arrival moved', async ({ app, page }) => {
  await app.fillFields(BASIC_TRIP);
  await app.pressButton('Calculate');
  await page.clock.setFixedTime('2027-06-15T11:00-05:00');
  await app.pressButton('Edit stops');
  await app.fillFields({ Stops: '1', 'Minutes per stop': '30' });

  await app.pressButton('Calculate');

  await expect(app.getText('You now arrive 30 min later.')).toBeVisible();
  await expect(app.getFigure(/^There by .* 13:30/)).toBeVisible();
});

test('a past departure says so and offers to leave now', async ({ app }) => {
  await app.fillFields(BASIC_TRIP);
  await app.pickDateTime('Departure', '2027-06-15T05:00');
  await expect(app.getText('Left 3 h ago')).toBeVisible();

  await app.pressButton('Leave now');

  await expect(app.getText('There by 13:00')).toBeVisible();
});

test('the last trip comes back after a restart, in the units it was typed in', async ({ app }) => {
  await app.fillFields(BASIC_TRIP);
  await app.selectOption('km');

  await app.restart();

  await expect(app.getField('Distance')).toHaveValue('482.8');
  await app.selectOption('mi');
  await expect(app.getField('Distance')).toHaveValue('300');
});

test("New trip clears the trip and keeps the car's economy and price", async ({ app, page }) => {
  await app.fillFields({ ...BASIC_TRIP, 'Fuel economy': '30', 'Fuel price': '3.50' });
  await app.pressButton('Calculate');
  await app.pressButton('Back');

  await app.pressButton('New trip');
  await app.pressButton('Clear trip');

  await expect(app.getField('Distance')).toHaveValue('');
  await expect(app.getField('Fuel economy')).toHaveValue('30');
  await expect(app.getField('Fuel price')).toHaveValue('3.50');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

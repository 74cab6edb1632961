import { expect, test } from './support/fixtures';
import { openMorePage } from './support/moreTab';

const TRIP = { Distance: '300', 'Average speed': '60' };

test.beforeEach(({ app }) => app.open());

test.describe('When to leave', () => {
  async function openWithTrip(app, arriveBy, tripFields = TRIP) {
    await app.fillFields(tripFields);
    await openMorePage(app, 'More calculators', 'When to leave');
    await app.pickDateTime('Arrive by', arriveBy);
  }

  test('asks for the distance when there is no trip', async ({ app }) => {
    await openMorePage(app, 'More calculators', 'When to leave');

    await expect(app.getFigure('Enter the distance.')).toBeVisible();
  });

  test('starts from the trip’s distance, speed and stops', async ({ app }) => {
    await openWithTrip(app, '2027-06-15T18:00', { ...TRIP, Stops: '3', 'Minutes per stop': '20' });

    await expect(app.getFigure('Leave by 12:00, Tue, Jun 15 · start time zone')).toBeVisible();
  });

  test('counts back across a time zone and a clock change', async ({ app }) => {
    await openWithTrip(app, '2028-03-12T13:53', { Distance: '1000', 'Average speed': '65' });

    await app.fillFields({ 'Time at stops': '870' });
    await app.pressButton('Decrease Time zone');
    await app.pressButton('Decrease Time zone');

    await expect(app.getFigure(/^Leave by 08:00, Sat, Mar 11/)).toBeVisible();
    await expect(app.getText('The clocks go forward 1 h on the way.')).toBeVisible();
  });

  test('says how late a departure in the past makes the arrival', async ({ app }) => {
    await openWithTrip(app, '2027-06-15T11:30');

    await expect(app.getText('Leave now and you arrive 1 h 30 min late.')).toBeVisible();
  });

  test('keeps its answer through a unit toggle', async ({ app }) => {
    await openWithTrip(app, '2027-06-15T18:00');

    await app.selectOption('km');

    await expect(app.getField('Distance')).toHaveValue('482.8');
    await expect(app.getFigure(/^Leave by 13:00/)).toBeVisible();
  });

  test('gives no answer for a speed of 0', async ({ app }) => {
    await openWithTrip(app, '2027-06-15T18:00');

    await app.fillFields({ 'Average speed': '0' });

    await expect(app.getText('Speed must be more than 0 mph.')).toBeVisible();
    await expect(app.getFigure('Check the outlined field.')).toBeVisible();
  });

  test('leaves the trip as it is when its own fields change', async ({ app }) => {
    await openWithTrip(app, '2027-06-15T18:00');
    await app.fillFields({ Distance: '900' });

    await app.openTab('Calculate');

    await expect(app.getField('Distance')).toHaveValue('300');
  });

  test('Use for my trip makes the trip arrive at the time asked for', async ({ app, page }) => {
    await openWithTrip(app, '2027-06-16T18:00');
    await app.pressButton('Increase Time zone');

    await app.pressButton('Use for my trip');
    await app.openTab('Calculate');

    await expect(page.getByTestId('live-arrival')).toHaveText(/There by 18:00Wed, Jun 16/);
  });
});

test.describe('Fill-up economy', () => {
  test.beforeEach(async ({ app }) => {
    await openMorePage(app, 'More calculators', 'Fill-up economy');
    await app.fillFields({ 'Distance driven': '342', 'Fuel added': '11.2' });
  });

  test('divides the distance by the fuel', async ({ app }) => {
    await expect(app.getFigure('Your car gets 30.54 MPG, 342 mi on 11.2 gal')).toBeVisible();
  });

  test('keeps its answer through both unit toggles', async ({ app }) => {
    await app.selectOption('km');
    await app.selectOption('Litres');

    await expect(app.getFigure('Your car gets 30.54 MPG, 550.4 km on 42.4 L')).toBeVisible();
  });

  test('Keep my numbers relabels the fuel', async ({ app }) => {
    await app.selectOption('Litres');

    await app.pressButton('Keep my numbers');

    await expect(app.getFigure(/342 mi on 11.2 L$/)).toBeVisible();
  });

  test('Use for my trips fills the Calculator in the chosen unit', async ({ app }) => {
    await app.selectOption('KPL');

    await app.pressButton('Use for my trips');
    await app.openTab('Calculate');

    await expect(app.getField('Fuel economy')).toHaveValue('12.98');
    await expect(app.getOption('KPL')).toBeChecked();
  });
});

test.describe('Split the cost', () => {
  test.beforeEach(async ({ app }) => {
    await app.fillFields({ ...TRIP, 'Fuel economy': '30', 'Fuel price': '3.50' });
    await openMorePage(app, 'More calculators', 'Split the cost');
  });

  test('starts from the trip’s fuel cost', async ({ app }) => {
    await expect(app.getFigure('Each person pays $17.50, $35.00 in all')).toBeVisible();
  });

  test('names both shares of an uneven split', async ({ app }) => {
    await app.fillFields({ 'Tolls and parking': '$65' });
    await app.pressButton('Increase People');

    await expect(
      app.getFigure('2 people pay $33.33, 1 person pays $33.34 · $100.00 in all'),
    ).toBeVisible();
  });

  test('shares the split as a message', async ({ app, page }) => {
    const sharedTexts = [];
    page.on('dialog', (dialog) => {
      sharedTexts.push(dialog.message());
      void dialog.dismiss();
    });

    await app.pressButton('Share the split');

    await expect
      .poll(() => sharedTexts)
      .toEqual(['Our drive comes to $35.00. Each person pays $17.50.']);
  });
});

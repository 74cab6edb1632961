import { expect } from '@playwright/test';

/** Rows of the More tab, each with the rows of the page that it opens. */
const MORE_PAGES = {
  'More calculators': ['When to leave', 'Fill-up economy', 'Split the cost'],
  Blog: [
    'Choosing an honest average speed',
    'What driving faster really saves',
    'Crossing time zones',
  ],
  Settings: [],
  Feedback: [],
  Contact: [],
  About: [],
};

async function visitCalculateTab({ app, routeMap }, onScreen) {
  await onScreen('Empty calculator');
  await routeMap.estimateDistance('Denver', 'Las Vegas');
  await expect(app.getButton('Use this distance')).toBeVisible();
  await onScreen('Distance');
  await app.pressButton('Use this distance');
  await app.fillFields({
    Stops: '3',
    'Minutes per stop': '20',
    'Fuel economy': '30',
    'Fuel price': '3.50',
  });
  await app.pressButton('Calculate');
  await onScreen('Invalid field');
  await app.selectOption('Highway, 65 mph');
  await app.getButton('Find distance').evaluate((button) => button.scrollIntoView(false));
  await onScreen('Calculator');
  await app.pressButton('Keypad for Average speed');
  await onScreen('Keypad');
  await app.pressButton('Done');
  await app.pressButton('About Average speed');
  await onScreen('Tooltip');
  await app.pressButton('Close');
  await app.pressButton('Calculate');
  await expect(app.getHeading('Results')).toBeVisible();
  await onScreen('Results');
  await app.pressButton('Comparison chart');
  await expect(app.getButton('Print')).toBeVisible();
  await onScreen('Chart');
  await app.pressButton('Back');
}

async function visitNotesTab({ app }, onScreen) {
  await app.openTab('Notes');
  await onScreen('Empty notes');
  await app.openTab('Calculate');
  await app.pressButton('Save as note');
  await app.fillFields({
    Note: 'Fill up in Green River: there is no fuel for the next 100 miles.',
  });
  await onScreen('Note editor');
  await app.pressButton('Save');
  await expect(app.getHeading('Notes')).toBeVisible();
  await onScreen('Notes');
}

async function visitMapsTab({ app, routeMap, nearby }, onScreen) {
  await app.openTab('Maps');
  await routeMap.slideTo(0.4);
  await onScreen('Route');
  await app.pressButton('Nearby here');
  await expect(nearby.rows.first()).toBeVisible();
  await onScreen('Nearby');
  await nearby.rows.first().click();
  await expect(app.getButton('Directions')).toBeVisible();
  await onScreen('Business');
}

async function visitMoreTab({ app }, onScreen) {
  await app.openTab('More');
  await onScreen('More');
  for (const [title, childTitles] of Object.entries(MORE_PAGES)) {
    await app.pressButton(new RegExp(`^${title}`));
    await onScreen(title);
    for (const childTitle of childTitles) {
      await app.pressButton(new RegExp(`^${childTitle}`));
      await onScreen(childTitle);
      await app.pressButton('Back');
    }
    await app.pressButton('Back');
  }
}

/** Plans one trip in a fresh app, and awaits `onScreen(name)` on every screen along the way. */
export async function visitEveryScreen(drivers, onScreen) {
  await drivers.app.open({ locale: 'en-US' });
  await visitCalculateTab(drivers, onScreen);
  await visitNotesTab(drivers, onScreen);
  await visitMapsTab(drivers, onScreen);
  await visitMoreTab(drivers, onScreen);
}

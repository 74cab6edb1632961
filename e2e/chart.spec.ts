import { expect, test } from './support/fixtures';

async function openChart(app, fields = { Distance: '300', 'Average speed': '60' }) {
  await app.fillFields(fields);
  await app.pressButton('Calculate');
  await app.pressButton('Comparison chart');
}

const getRows = (page) =>
  page.getByRole('radiogroup', { name: 'Arrival by speed' }).getByRole('radio');

/** Presses Print and returns the HTML of the document that the browser began to print. */
async function printChart({ app, page }) {
  await app.pressButton('Print');
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() =>
    addEventListener('beforeprint', () => (top.printedHtml = document.documentElement.outerHTML)),
  );
  await app.open();
});

test('60 mph in steps of 5 gives rows from 40 to 80, and 50 mph costs an hour', async ({
  app,
  page,
}) => {
  await openChart(app);

  await expect(getRows(page)).toHaveText(
    [40, 45, 50, 55, 60, 65, 70, 75, 80].map((speed) => new RegExp(`^${speed}`)),
  );
  await expect(app.getOption(/^50 mph;/)).toContainText('+1:00');
});

test('Print sends the chart’s page to the print dialog', async ({ app, page }) => {
  await openChart(app);

  const printedHtml = await printChart({ app, page });

  expect(printedHtml).toContain('<h1>300 mi at 60 mph</h1>');
  expect(printedHtml).toContain('<td>+1:00</td>');
});

test('the page for the longest trip fits one sheet of A4 or Letter', async ({ app, page }) => {
  await openChart(app, {
    Distance: '19999.99',
    'Average speed': '22.35',
    Stops: '9',
    'Minutes per stop': '1439',
  });

  await page.setContent(await printChart({ app, page }));

  for (const format of ['A4', 'Letter']) {
    const pdfText = (await page.pdf({ format })).toString('latin1');
    expect(pdfText.match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test('the keypad stays open while the increment is blank', async ({ app, page }) => {
  await openChart(app);

  for (const name of [
    'Steps of 5 mph',
    'Keypad for Chart increment',
    'Backspace',
    '1',
    '0',
    'Done',
  ]) {
    await app.pressButton(name);
  }

  await expect(getRows(page).first()).toHaveText(/^20/);
});

for (const [name, fields] of Object.entries({
  'a day’s trip': { Distance: '748', 'Average speed': '65' },
  'the longest trip': { Distance: '20000', 'Average speed': '22.35' },
})) {
  test(`no cell wraps or overflows at 320 wide for ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openChart(app, fields);
    await expect(getRows(page)).toHaveCount(9);

    const oversizedTexts = await getRows(page)
      .getByText(/\d/)
      .evaluateAll((elements) =>
        elements
          .filter(
            (element) =>
              element.scrollWidth > element.parentElement.clientWidth ||
              element.clientHeight > parseFloat(getComputedStyle(element).lineHeight),
          )
          .map((element) => element.textContent),
      );

    expect(oversizedTexts).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`the chart and the actual speed are accessible in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openChart(app);
    await app.expectAccessible();

    await app.pressButton('Steps of 5 mph');
    await app.pressButton(/^Arrived\?/);
    await page.getByLabel('Date and time').fill('2027-06-15T13:20');
    await app.pressButton('Done');

    await expect(app.getFigure('Average while moving: 56.3 mph')).toBeVisible();
    await app.expectAccessible();
  });
}

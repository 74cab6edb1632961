import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** 08:00 on Tuesday 15 June 2027 in Chicago, the browser's zone. */
const DEFAULT_NOW = '2027-06-15T08:00:00-05:00';

/** Drives the app by role and accessible name. */
export function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  const app = {
    getButton: (name) => getByRole('button', name),
    getField: (name) => getByRole('textbox', name),
    getOption: (name) => getByRole('radio', name),
    getHeading: (name) => getByRole('heading', name),
    /** A figure or sign, named by its label and value: "Total trip time: 5:00". */
    getFigure: (name) => getByRole('group', name),
    getText: (text) => page.getByText(text).filter({ visible: true }),

    pressButton: (name) => app.getButton(name).click(),
    selectOption: (name) => app.getOption(name).click(),
    openTab: (name) => getByRole('tab', name).click(),

    /** `now: null` leaves the clock running. */
    async open({ locale = 'en-US-u-hc-h23', now = DEFAULT_NOW } = {}) {
      if (now) await page.clock.setFixedTime(now);
      await page.goto(`/?locale=${locale}`);
      await expect(app.getHeading('Plan a trip')).toBeVisible();
    },

    async restart() {
      await page.reload();
      await expect(app.getHeading('Plan a trip')).toBeVisible();
    },

    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await app.getField(label).fill(text);
    },

    async pickDateTime(label, reading) {
      await app.pressButton(new RegExp(`^${label}: `));
      await page.getByLabel('Date and time').fill(reading);
      await app.pressButton('Done');
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const severeViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
      expect(severeViolations).toEqual([]);
    },
  };
  return app;
}

import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

/** Chromium itself logs each request that a test makes fail. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** The `app` fixture also fails its test on a console error or warning. */
export const test = baseTest.extend({
  app: async ({ page }, use) => {
    const consoleMessages = [];
    page.on('pageerror', (error) => consoleMessages.push(error.message));
    page.on('console', (message) => {
      const isSevere = ['error', 'warning'].includes(message.type());
      if (isSevere && !FAILED_REQUEST_MESSAGE.test(message.text()))
        consoleMessages.push(message.text());
    });

    await use(createAppDriver(page));

    expect(consoleMessages).toEqual([]);
  },
});

export { expect };

import { defineConfig } from '@playwright/test';

import {
  APP_PORT,
  APP_URL,
  BACKEND_SERVER,
  BROWSER_OPTIONS,
  EXPO_ENVIRONMENT,
  REPOSITORY_ROOT,
} from './support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test also waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { ...BROWSER_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: [
    BACKEND_SERVER,
    {
      command: `npm run app -w dev -- --port ${APP_PORT}`,
      cwd: REPOSITORY_ROOT,
      env: EXPO_ENVIRONMENT,
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});

import path from 'node:path';

import which from 'which';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const APP_PORT = process.env.APP_PORT ?? '8091';
export const APP_URL = `http://localhost:${APP_PORT}`;

const API_PORT = process.env.API_PORT ?? '3091';
export const API_URL = `http://localhost:${API_PORT}`;

export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: API_URL,
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const BACKEND_SERVER = {
  command: 'npm run backend -w dev',
  cwd: REPOSITORY_ROOT,
  env: { PORT: API_PORT },
  url: `${API_URL}/health`,
  reuseExistingServer: !process.env.CI,
  timeout: 180_000,
};

function findChromium() {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const BROWSER_OPTIONS = {
  baseURL: APP_URL,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  viewport: { width: 390, height: 844 },
  contextOptions: { reducedMotion: 'reduce' },
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-quic', '--font-render-hinting=none'],
  },
};

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const PREVIEW_URL = `http://${HOST}:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts allow for a busy machine with two cores.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npm run export-preview && npx sirv dev/build --quiet --host ${HOST} --port ${PORT}`,
    cwd: __dirname,
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});

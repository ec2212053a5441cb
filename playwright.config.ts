import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { LAUNCH, SERVER } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  webServer: SERVER,
  use: {
    baseURL: SERVER.url,
    launchOptions: LAUNCH,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium';

const TIME_ZONE = 'Europe/London';

// A test and its browser must agree on what day it is.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/browser/support/buildApp.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

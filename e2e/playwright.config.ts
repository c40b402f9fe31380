import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import { OUTPUT_DIRECTORY, SERVER_URL } from './support/environment';
import { createTestServers } from './support/webServers';

export default defineConfig({
  testDir: 'specs',
  outputDir: path.join(OUTPUT_DIRECTORY, 'artifacts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: SERVER_URL,
    locale: 'en-GB',
    // Nine hours behind Amsterdam, so a date or time in the browser's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 1360, height: 860 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: createTestServers(),
});

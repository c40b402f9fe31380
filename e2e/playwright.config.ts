import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import { OUTPUT_DIRECTORY, SECOND_FACTOR_SERVER_URL, SERVER_URL } from './support/environment';

const CONSOLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'console');
const BUILD_COMMAND = `npm run build --workspace console -- --outDir "${CONSOLE_DIRECTORY}" --emptyOutDir --logLevel warn`;

function getServerCommand(url: string): string {
  return `poetry -C server run python -m dev.test_server --port ${new URL(url).port} --console-directory "${CONSOLE_DIRECTORY}"`;
}

function createWebServer(url: string, command: string) {
  return {
    command,
    url: `${url}/health/ready`,
    cwd: '..',
    timeout: 180_000,
    // SIGTERM lets the server drop its temporary database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  } as const;
}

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
  // Playwright starts these in order, so the second one finds the build.
  webServer: [
    createWebServer(SERVER_URL, `${BUILD_COMMAND} && ${getServerCommand(SERVER_URL)}`),
    createWebServer(
      SECOND_FACTOR_SERVER_URL,
      `${getServerCommand(SECOND_FACTOR_SERVER_URL)} --second-factor`,
    ),
  ],
});

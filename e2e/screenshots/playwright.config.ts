import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { PREVIEW_URL, SERVER_URL } from '../support/environment';
import { createTestServers, createWebServer } from '../support/webServers';
import { APP_VARIANTS, type PhoneOptions } from './app/variants';

const PREVIEW_COMMAND = `npm run build:preview --workspace mobile && vite preview --outDir mobile/dev/dist --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port} --strictPort`;

// Each project writes to screenshots/<its name>/. Select with --project, and by title with --grep.
export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testDir: '.',
  timeout: 240_000,
  use: { ...baseConfig.use, locale: 'nl-NL', timezoneId: 'Europe/Amsterdam' },
  projects: [
    { name: 'web', testIgnore: 'app/**' },
    ...APP_VARIANTS.map(({ name, ...options }) => ({
      name: `app-${name}`,
      testMatch: name === 'nl' ? 'app/*.spec.ts' : 'app/screens.spec.ts',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5, ...options },
    })),
  ],
  webServer: [
    ...createTestServers('--sample-data'),
    { ...createWebServer(PREVIEW_URL, PREVIEW_COMMAND), env: { EXPO_PUBLIC_API_URL: SERVER_URL } },
  ],
});

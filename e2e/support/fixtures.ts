import { test as baseTest, expect } from '@playwright/test';
import { ApiClient } from './api';
import { Inbox } from './inbox';
import { Practice } from './practice';
import { signIn } from './signIn';

interface Fixtures {
  publicApi: ApiClient;
  inbox: Inbox;
  practice: Practice;
  /** Signs in as the practice's midwife at `path`, such as `clients`. */
  openAsMidwife: (path: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  publicApi: ({ request }, provide) => provide(new ApiClient(request)),

  inbox: ({ request }, provide) => provide(new Inbox(request)),

  practice: async ({ publicApi, inbox }, provide) =>
    provide(await Practice.create(publicApi, inbox)),

  openAsMidwife: ({ page, practice }, provide) =>
    provide((path) => signIn(page, practice.logins.midwife, practice.getUrl(path))),

  // An uncaught exception or a Content-Security-Policy violation fails any test.
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (/Content.Security.Policy/.test(message.text())) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

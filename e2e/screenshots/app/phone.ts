import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { Login } from '../../support/api';
import { PREVIEW_URL } from '../../support/environment';
import { test as baseTest } from '../../support/fixtures';
import { capturePage } from '../capture';
import { findLayoutFaults } from './layoutFaults';
import type { PhoneOptions } from './variants';

const LOCALE_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/src/i18n/locales');
const SAMPLE_PASSWORD = 'kiem-test-wachtwoord';
const SETTLE_MS = 300;

/** A screenshot's name, then the message keys of the controls that lead to it. */
export type Step = [name: string, ...keys: string[]];

export function getSampleLogin(name: string): Login {
  return { email: `${name}@example.org`, password: SAMPLE_PASSWORD };
}

/** Drives the app's browser preview by message keys, so that one script serves every language. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly options: PhoneOptions,
  ) {}

  /** `query` holds further settings of the preview, such as `push=denied`. */
  async launch(query = 'push=granted'): Promise<void> {
    const { language, fontScale } = this.options;
    await this.page.goto(`${PREVIEW_URL}/?language=${language}&fontScale=${fontScale}&${query}`);
    await this.waitForControl('auth.signIn.submit');
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.press('auth.signIn.submit');
    await this.fill('auth.fields.email', email);
    await this.fill('auth.fields.password', password);
    await this.press('auth.signIn.submit');
  }

  /** Launches, signs in and waits for the first sync. */
  async launchAs(login: Login, query?: string): Promise<void> {
    await this.launch(query);
    await this.signIn(login);
    await this.waitForControl('common.tabs.care');
    await this.waitUntilIdle();
  }

  /** Evaluates `call` on the preview's fake phone, such as `setOffline(true)`. */
  async callDevice(call: string): Promise<void> {
    await this.page.evaluate(`phone.${call}`);
  }

  async press(...keys: string[]): Promise<void> {
    for (const key of keys) await this.getControl(key).click();
  }

  async fill(key: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: this.getPattern(key) }).fill(text);
  }

  async waitForControl(key: string): Promise<void> {
    await this.getControl(key).waitFor();
  }

  async waitForText(key: string): Promise<void> {
    await this.page.getByText(this.getPattern(key)).filter({ visible: true }).last().waitFor();
  }

  async captureSteps(steps: Step[]): Promise<void> {
    for (const [name, ...keys] of steps) {
      await this.press(...keys);
      await this.capture(name);
    }
  }

  async capture(name: string): Promise<void> {
    await this.waitUntilIdle();
    await this.captureNow(name);
  }

  /** Saves what is in view as `name`, and a screen that scrolls also at its full height. */
  async captureNow(name: string): Promise<void> {
    const { page } = this;
    await page.waitForTimeout(SETTLE_MS);
    await capturePage(page, name);
    const viewport = page.viewportSize();
    const overflow = await page.evaluate(measureVerticalOverflow);
    if (viewport && overflow > 0) {
      await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
      await page.waitForTimeout(SETTLE_MS);
      await capturePage(page, `full-height/${name}`);
      await page.setViewportSize(viewport);
    }
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
  }

  private async waitUntilIdle(): Promise<void> {
    const busyElements = this.page.locator('[role="progressbar"], [aria-busy="true"]');
    await expect(busyElements.filter({ visible: true })).toHaveCount(0);
  }

  private getControl(key: string) {
    const name = this.getPattern(key);
    const { page } = this;
    return page
      .getByRole('button', { name })
      .or(page.getByRole('tab', { name }))
      .or(page.getByRole('radio', { name }))
      .first();
  }

  /** Matches a name that starts with the message. `extras.week=17` fills in its placeholder. */
  private getPattern(keyAndValue: string): RegExp {
    const [key = '', value = '.+'] = keyAndValue.split('=');
    const [namespace, ...segments] = key.split('.');
    const file = path.join(LOCALE_DIRECTORY, this.options.language, `${namespace}.json`);
    const message: string = segments.reduce(
      (messages, segment) => messages[segment],
      JSON.parse(readFileSync(file, 'utf8')),
    );
    const source = message
      .replace(/\s/g, ' ')
      .replace(/[.?+()]/g, '\\$&')
      .replace(/\{\{\w+\}\}/g, value);
    return new RegExp(`^${source}(,|$)`);
  }
}

/** Runs in the page. */
function measureVerticalOverflow(): number {
  const overflows = Array.from(document.querySelectorAll('div'))
    .filter((view) => getComputedStyle(view).overflowY === 'auto')
    .filter((view) => !view.closest('[aria-hidden="true"]'))
    .map((view) => view.scrollHeight - view.clientHeight);
  return Math.max(0, ...overflows);
}

export const test = baseTest.extend<PhoneOptions & { phone: Phone }>({
  language: ['nl', { option: true }],
  fontScale: [1, { option: true }],
  phone: ({ page, language, fontScale }, provide) =>
    provide(new Phone(page, { language, fontScale })),
});

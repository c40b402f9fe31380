import { expect, type Page, type Route } from '@playwright/test';
import type { Login } from '../../support/api';
import { capturePage } from '../capture';

// Longer than the console's debounce, so that a search has started before the wait for it.
const SETTLE_DELAY_MS = 400;
const BUSY_SELECTOR = '.animate-pulse, .animate-spin';
const CONTROL_ROLES = ['button', 'menuitem', 'radio', 'checkbox', 'switch', 'link'] as const;

export type Action = (page: Page) => Promise<unknown>;

/** A string or pattern clicks the first control whose accessible name matches it. */
export type Step = string | RegExp | Action;

function clickControl(page: Page, name: string | RegExp): Promise<void> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name }));
  return controls
    .reduce((union, control) => union.or(control))
    .first()
    .click();
}

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps)
    await (typeof step === 'function' ? step(page) : clickControl(page, step));
}

export function fillField(label: string, value: string): Action {
  return (page) => page.getByLabel(label, { exact: true }).fill(value);
}

export function waitForText(text: string): Action {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function interceptRequests(pattern: string, handler: (route: Route) => unknown): Action {
  return (page) => page.route(`**/staff/**/${pattern}`, handler);
}

/** Works in every language. */
export function submitLogin({ email, password }: Login): Action {
  return async (page) => {
    await page.locator('[name=email]').fill(email);
    await page.locator('[name=password]').fill(password);
    await page.keyboard.press('Enter');
  };
}

/** Captures the viewport when a dialog or menu is open, and otherwise the whole page. */
export async function captureConsole(page: Page, name: string): Promise<void> {
  await page.locator('main').filter({ visible: true }).waitFor();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (!name.endsWith('loading'))
    await expect(page.locator(BUSY_SELECTOR).filter({ visible: true })).toHaveCount(0);
  const overlayCount = await page.locator('[role$=dialog], [role=menu]').count();
  if (overlayCount === 0) await page.evaluate(() => window.scrollTo(0, 0));
  await capturePage(page, `console/${name}`, { fullPage: overlayCount === 0 });
}

import { expect, type Page } from '@playwright/test';
import type { Login } from './api';

export async function submitSignIn(page: Page, login: Login): Promise<void> {
  await page.getByLabel('E-mail address').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens `url`, signs in there and waits for the signed-in page. */
export async function signIn(page: Page, login: Login, url = '/console/'): Promise<void> {
  await page.goto(url);
  await submitSignIn(page, login);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

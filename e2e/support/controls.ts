import type { Page } from '@playwright/test';

/** Opens the menu of the row whose name starts with `rowName`, and clicks `actionName`. */
export async function chooseAction(page: Page, rowName: string, actionName: string): Promise<void> {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

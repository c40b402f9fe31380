import path from 'node:path';
import { test, type Page, type PageScreenshotOptions } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/** Saves screenshots/<project>/<name>.png once the page's images are decoded. */
export async function capturePage(
  page: Page,
  name: string,
  options?: PageScreenshotOptions,
): Promise<void> {
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: 'disabled',
    ...options,
  });
}

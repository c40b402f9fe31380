import path from 'node:path';
import { test, type Page, type PageScreenshotOptions } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/** Saves screenshots/<project>/<name>.png once the page's images have loaded. */
export async function capturePage(
  page: Page,
  name: string,
  options?: PageScreenshotOptions,
): Promise<void> {
  await page.waitForFunction(() => {
    const images = Array.from(document.images);
    // A lazy image that is out of view would never complete.
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: 'disabled',
    ...options,
  });
}

import { gzipSync } from 'node:zlib';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getDate } from '../support/practice';

const FIRST_LOAD_BUDGET_BYTES = 200_000;

/** Loads `url` and returns the gzipped size of all the JavaScript that the page requests. */
async function measureScriptBytes(page, url) {
  const bodies = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) bodies.push(response.body());
  });
  await page.goto(url, { waitUntil: 'networkidle' });
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body).length);
  const totalBytes = sizes.reduce((sum, size) => sum + size);
  console.log(`${url} loads ${totalBytes} bytes of gzipped JavaScript`);
  return totalBytes;
}

test('the sign-in page loads under 200 KB of gzipped JavaScript', async ({ page }) => {
  expect(await measureScriptBytes(page, '/console/')).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

test('the agenda loads under 200 KB of gzipped JavaScript', async ({ context, openAsMidwife }) => {
  await openAsMidwife('agenda');

  const totalBytes = await measureScriptBytes(await context.newPage(), '/console/');

  expect(totalBytes).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

test.describe('in Dutch and dark, 768 pixels wide, with a long name', () => {
  test.use({ viewport: { width: 768, height: 900 }, colorScheme: 'dark' });

  for (const [pageName, getPath] of [
    ['the agenda', () => `agenda?view=week&date=${getDate(-1)}`],
    ['the client list', () => 'clients'],
    ['a dossier', (dossier) => `clients/${dossier.id}`],
  ]) {
    test(`${pageName} fits and is accessible`, async ({ page, practice, openAsMidwife }) => {
      const dossier = await practice.createDossier({
        givenName: 'Maria Wilhelmina Alexandra',
        familyName: 'van der Schoonhoven-Oudekerk tot Voorst',
      });
      await practice.createAppointment(dossier, getDate(-1), '09:00', {
        type: 'scan',
        scanKind: 'early',
      });
      await openAsMidwife(getPath(dossier));

      await page.getByRole('button', { name: 'Nederlands' }).click();
      await expect(page.getByRole('button', { name: 'Uitloggen' })).toBeVisible();
      await page.waitForLoadState('networkidle');

      const overflowingElements = await page
        .locator('html, div:has(> table)')
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.scrollWidth > element.clientWidth)
            .map((element) => element.tagName),
        );
      expect(overflowingElements).toEqual([]);
      await expectAccessible(page);
    });
  }
});

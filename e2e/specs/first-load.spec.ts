import { gzipSync } from 'node:zlib';
import { expect, test } from '../support/fixtures';

const FIRST_LOAD_BUDGET_BYTES = 200_000;

/** Loads `url` and returns the gzipped size of all the JavaScript that the page requests. */
async function measureScriptBytes(page, url) {
  const bodies = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) bodies.push(response.body());
  });
  await page.goto(url);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.waitForLoadState('networkidle');
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body).length);
  const totalBytes = sizes.reduce((sum, size) => sum + size);
  console.log(`${url} loads ${totalBytes} bytes of gzipped JavaScript`);
  return totalBytes;
}

for (const url of ['/console/', '/console/practices/1/clients/2/scans']) {
  test(`signing in at ${url} loads under 200 KB of gzipped JavaScript`, async ({ page }) => {
    expect(await measureScriptBytes(page, url)).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
  });
}

test('the agenda loads under 200 KB of gzipped JavaScript', async ({ context, openAsMidwife }) => {
  await openAsMidwife('agenda');

  const totalBytes = await measureScriptBytes(await context.newPage(), '/console/');

  expect(totalBytes).toBeLessThan(FIRST_LOAD_BUDGET_BYTES);
});

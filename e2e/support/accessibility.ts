import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a[href], button, input, select, textarea, [role=switch], [role=checkbox], [role=menuitem]';

/** Lists the controls whose pointer target, with its label or `::after` area, is too small. */
function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          // The skip link has its size only while it has the focus.
          .filter((control) => !control.matches('[aria-hidden=true], [href="#main"]:not(:focus)'))
          .filter((control) => {
            const { width, height } = getComputedStyle(control, '::after');
            return ![
              control.getBoundingClientRect(),
              control.closest('label')?.getBoundingClientRect(),
              { width: parseFloat(width), height: parseFloat(height) },
            ].some((box) => box && Math.round(Math.min(box.width, box.height)) >= minSize);
          })
          .map((control) => `target under ${minSize} pixels: ${control.outerHTML}`),
      MIN_TARGET_SIZE,
    );
}

/** Runs all of axe's default rules on the page or the open dialog, and checks target sizes. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page for every run, in order to reach cross-origin frames.
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect([...descriptions, ...(await listSmallTargets(page))]).toEqual([]);
}

/** Fails when the page or one of its tables scrolls sideways. */
export async function expectNoOverflow(page: Page): Promise<void> {
  const overflowingTags = await page
    .locator('html, div:has(> table)')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.tagName),
    );
  expect(overflowingTags, page.url()).toEqual([]);
}

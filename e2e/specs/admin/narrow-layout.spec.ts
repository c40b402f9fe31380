import { expectAccessible } from '../../support/accessibility';
import { createImage, createPdf } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { addDocument, addScanStudy } from '../../support/media';
import { createEmail } from '../../support/practice';
import { signIn } from '../../support/signIn';
import { inviteStaff } from '../../support/staff';

test.use({ viewport: { width: 768, height: 900 }, colorScheme: 'dark' });

test('media, admin and account pages fit 768 pixels in Dutch and dark', async ({
  page,
  practice,
  inbox,
}) => {
  test.slow();
  const dossier = await practice.createDossier({
    familyName: 'van der Schoonhoven-Oudekerk tot Voorst',
  });
  await addScanStudy(practice, dossier, [await createImage('a.jpg')], {
    kind: 'Uitgebreid echoscopisch onderzoek van het hart',
  });
  await addDocument(practice, dossier, await createPdf(page, `${'Verwijsbrief'.repeat(6)}.pdf`));
  await inviteStaff(practice, inbox, createEmail('maria.wilhelmina.van.der.schoonhoven'));
  await signIn(page, practice.logins.admin);
  await page.getByRole('button', { name: 'Nederlands' }).click();
  await expect(page.getByRole('button', { name: 'Uitloggen' })).toBeVisible();
  const tabPaths = ['scans', 'documents', 'access-log'].map(
    (tab) => `clients/${dossier.id}/${tab}`,
  );

  for (const path of [...tabPaths, 'profile', 'staff', 'access-log', 'account']) {
    await page.goto(practice.getUrl(path), { waitUntil: 'networkidle' });

    const overflowCount = await page
      .locator('html, div:has(> table)')
      .evaluateAll(
        (elements) =>
          elements.filter((element) => element.scrollWidth > element.clientWidth).length,
      );
    expect(overflowCount, path).toBe(0);
    await expectAccessible(page);
  }
});

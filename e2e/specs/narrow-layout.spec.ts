import { expectAccessible, expectNoOverflow } from '../support/accessibility';
import { createImage, createPdf } from '../support/files';
import { expect, test } from '../support/fixtures';
import { addDocument, addScanStudy } from '../support/media';
import { createEmail, getDate } from '../support/practice';
import { signIn } from '../support/signIn';
import { inviteStaff } from '../support/staff';

test.use({ viewport: { width: 768, height: 900 }, colorScheme: 'dark' });

test('every page fits 768 pixels with long names, in Dutch and dark', async ({
  page,
  practice,
  inbox,
}) => {
  test.slow();
  const dossier = await practice.createDossier({
    givenName: 'Maria Wilhelmina Alexandra',
    familyName: 'van der Schoonhoven-Oudekerk tot Voorst',
  });
  await practice.createAppointment(dossier, getDate(-1), '09:00', {
    type: 'scan',
    scanKind: 'early',
  });
  await addScanStudy(practice, dossier, [await createImage('a.jpg')], {
    kind: 'Uitgebreid echoscopisch onderzoek van het hart',
  });
  await addDocument(practice, dossier, await createPdf(page, `${'Verwijsbrief'.repeat(6)}.pdf`));
  await inviteStaff(practice, inbox, createEmail('maria.wilhelmina.van.der.schoonhoven'));
  await signIn(page, practice.logins.admin);
  await page.getByRole('button', { name: 'Nederlands' }).click();
  await expect(page.getByRole('button', { name: 'Uitloggen' })).toBeVisible();
  const paths = [
    `agenda?view=week&date=${getDate(-1)}`,
    'clients',
    ...['', '/scans', '/documents', '/access-log'].map((tab) => `clients/${dossier.id}${tab}`),
    ...['profile', 'staff', 'access-log', 'account'],
  ];

  for (const path of paths) {
    await page.goto(practice.getUrl(path));
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('status', { name: 'Laden…' })).toHaveCount(0);

    await expectNoOverflow(page);
    await expectAccessible(page);
  }
});

import { expectAccessible } from '../../support/accessibility';
import { createImage, receiveDownload } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { addScanStudy } from '../../support/media';
import { getDate } from '../../support/practice';
import { signIn } from '../../support/signIn';

let dossier;

test.beforeEach(async ({ practice }) => {
  dossier = await practice.createDossier();
});

test("a dossier's log shows who created it", async ({ page, openAsMidwife }) => {
  await openAsMidwife(`clients/${dossier.id}/access-log`);

  await expect(page.getByRole('row', { name: 'Added Dossier' })).toContainText('Marit Visser');
  await expectAccessible(page);
});

test('older entries load on request', async ({ page, practice, openAsMidwife }) => {
  for (let index = 0; index < 55; index++)
    await practice.createAppointment(dossier, getDate(index), '09:00');
  await openAsMidwife(`clients/${dossier.id}/access-log`);

  await page.getByRole('button', { name: 'Show older entries' }).click();

  await expect(page.getByRole('row', { name: 'Added Dossier' })).toBeVisible();
});

test.describe('the dossier export', () => {
  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    await addScanStudy(practice, dossier, [await createImage('a.jpg')]);
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'Export dossier' }).click();
  });

  test('is a ZIP with the unshared images', async ({ page }) => {
    await expectAccessible(page);

    const { name, buffer } = await receiveDownload(
      page.getByRole('button', { name: 'Download ZIP' }),
    );

    expect(name).toBe(`Dossier Sanne de Vries ${getDate(0)}.zip`);
    expect(buffer.toString('latin1')).toMatch(/^PK.*\.jpg/s);
  });

  test('is logged', async ({ page }) => {
    await receiveDownload(page.getByRole('button', { name: 'Download ZIP' }));

    await page.getByRole('link', { name: 'Access log' }).click();
    await expect(page.getByRole('row', { name: 'Exported' })).toContainText('Fenna Bakker');
  });

  test("shows the server's error", async ({ page }) => {
    await page.route('**/export', (route) =>
      route.fulfill({ status: 403, json: { code: 'forbidden' } }),
    );

    await page.getByRole('button', { name: 'Download ZIP' }).click();

    await expect(page.getByRole('alert')).toContainText('You do not have permission');
  });
});

test.describe("the practice's log", () => {
  test.beforeEach(async ({ page, practice, publicApi }) => {
    await practice.createDossier({ givenName: 'Elif', familyName: 'Yılmaz' });
    const midwifeApi = await publicApi.signIn(
      practice.logins.midwife,
      'console',
      `/staff/practices/${practice.id}`,
    );
    await midwifeApi.get(`/dossiers/${dossier.id}`);
    await expect(midwifeApi.get('/members')).rejects.toThrow('403');
    await signIn(page, practice.logins.admin, practice.getUrl('access-log'));
    await expect(page.getByRole('table')).toContainText('Elif Yılmaz');
  });

  test('shows a denied attempt', async ({ page }) => {
    await expect(page.getByRole('row', { name: 'Denied: view' })).toContainText('Fenna Bakker');
    await expectAccessible(page);
  });

  test('is filtered by staff member', async ({ page }) => {
    await page.getByLabel('Staff member').selectOption({ label: 'Fenna Bakker' });

    await expect(page.getByRole('table')).not.toContainText('Marit Visser');
    await expect(page.getByRole('row', { name: 'Viewed Dossier' })).toContainText('Sanne de Vries');
  });

  test('is filtered by client, by keyboard', async ({ page }) => {
    await page.getByRole('button', { name: 'Client: All clients' }).press('Enter');
    await page.getByRole('dialog').getByRole('searchbox').pressSequentially('eli');
    await expect(page.getByRole('listitem')).toHaveText([/Elif Yılmaz/]);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Elif Yılmaz' }).press('Enter');

    await expect(page.getByRole('button', { name: 'Client: Elif Yılmaz' })).toBeFocused();
    await expect(page.getByRole('table')).not.toContainText('Sanne de Vries');
    await expect(page.getByRole('table')).toContainText('Elif Yılmaz');
  });

  test('is filtered by period', async ({ page }) => {
    await page.getByLabel('From').fill(getDate(-7));
    await page.getByLabel('Up to and including').fill(getDate(-2));

    await expect(page.getByText('No entries')).toBeVisible();
    await expectAccessible(page);
  });

  test('is exported as CSV with its filters', async ({ page }) => {
    await page.getByLabel('Staff member').selectOption({ label: 'Fenna Bakker' });

    const { name, buffer } = await receiveDownload(
      page.getByRole('button', { name: 'Export CSV' }),
    );

    expect(name).toBe(`access-log-${getDate(0)}.csv`);
    expect(buffer.toString()).toContain('"Fenna Bakker"');
    expect(buffer.toString()).not.toContain('Marit Visser');
  });
});

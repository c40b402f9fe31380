import { expectAccessible } from '../../support/accessibility';
import { chooseFiles, createImage, createPdf, receiveDownload } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { addDocument } from '../../support/media';
import { chooseAction, confirmDialog } from '../../support/controls';
import { signIn } from '../../support/signIn';

let dossier;
let clientApi;
let pdf;

test.beforeEach(async ({ page, practice }) => {
  ({ dossier, clientApi } = await practice.createLinkedDossier());
  pdf = await createPdf(page, 'Uitslag_bloedonderzoek.pdf');
});

async function listClientTitles() {
  const { items } = await clientApi.get(`/dossiers/${dossier.id}/documents`);
  return items.map(({ title }) => title).sort();
}

test('uploaded PDFs start unshared', async ({ page, openAsMidwife }) => {
  await openAsMidwife(`clients/${dossier.id}/documents`);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expectAccessible(page);

  await chooseFiles(page.getByRole('main'), [pdf, { ...pdf, name: 'Направлення.pdf' }]);
  await expect(page.getByRole('dialog', { name: 'Documents for Sanne de Vries' })).toContainText(
    '2 of 2 added',
  );
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('row', { name: 'Uitslag bloedonderzoek' })).toContainText('1 page');
  await expect(page.getByRole('row', { name: 'Направлення' })).toBeVisible();
  expect(await listClientTitles()).toEqual([]);
});

test('an image is refused without losing the PDF beside it', async ({ page, openAsMidwife }) => {
  await openAsMidwife(`clients/${dossier.id}/documents`);

  await chooseFiles(page.getByRole('main'), [await createImage('scan.pdf'), pdf]);

  await expect(page.getByRole('alert')).toContainText('This is not a PDF');
  await expect(page.getByRole('dialog')).toContainText('1 of 2 added');
  await expectAccessible(page);
});

test.describe('sharing a new pregnancy card', () => {
  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    await addDocument(practice, dossier, pdf, {
      title: 'Old card',
      kind: 'pregnancy_card',
      shared: true,
    });
    await openAsMidwife(`clients/${dossier.id}/documents`);
    await page.getByRole('button', { name: 'New pregnancy card' }).click();
    await chooseFiles(page.getByRole('dialog'), [pdf]);
    await expect(page.getByText('1 of 1 added')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('switch', { name: 'Share Pregnancy card' }).click();
    await expect(page.getByRole('alertdialog')).toContainText('Old card');
  });

  test('offers to unshare the old one', async ({ page }) => {
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Stop sharing' }).click();

    await expect.poll(listClientTitles).toEqual(['Pregnancy card']);
  });

  test('can leave the old one shared', async ({ page }) => {
    await page.getByRole('button', { name: 'Keep sharing' }).click();

    expect(await listClientTitles()).toEqual(['Old card', 'Pregnancy card']);
  });
});

test('a shared document that becomes a pregnancy card offers to unshare the old one', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await addDocument(practice, dossier, pdf, {
    title: 'Old card',
    kind: 'pregnancy_card',
    shared: true,
  });
  await addDocument(practice, dossier, pdf, { title: 'New card', shared: true });
  await openAsMidwife(`clients/${dossier.id}/documents`);
  await chooseAction(page, 'New card', 'Edit');
  await page.getByRole('radio', { name: 'Pregnancy card' }).check();

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();

  await expect.poll(listClientTitles).toEqual(['New card']);
});

test.describe('a dossier with two documents', () => {
  let letterId;

  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    letterId = await addDocument(practice, dossier, pdf, { title: 'Letter' });
    await addDocument(practice, dossier, pdf, { title: 'Card', kind: 'pregnancy_card' });
    await openAsMidwife(`clients/${dossier.id}/documents`);
    await expect(page.getByRole('table')).toBeVisible();
  });

  test('shares both at once', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Share', exact: true }).click();

    await expect.poll(listClientTitles).toEqual(['Card', 'Letter']);
  });

  test('previews a PDF', async ({ page }) => {
    const responseEvent = page.waitForResponse('**/dev/storage/**');

    await page.getByRole('button', { name: 'View Letter' }).click();

    expect((await responseEvent).headers()['content-type']).toBe('application/pdf');
    await expect(page.getByRole('dialog').getByTitle('Letter')).toBeVisible();
    await expectAccessible(page);
  });

  test('closes the preview with Escape', async ({ page }) => {
    await page.getByRole('button', { name: 'View Letter' }).press('Enter');
    await expect(page.getByRole('dialog').getByTitle('Letter')).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('button', { name: 'View Letter' })).toBeFocused();
  });

  test('downloads a PDF under its title', async ({ page }) => {
    await page.getByRole('button', { name: 'View Letter' }).click();

    const download = await receiveDownload(page.getByRole('button', { name: 'Download' }));

    expect(download).toEqual({ name: 'Letter.pdf', buffer: pdf.buffer });
  });

  test('merges an edit with a change by a colleague', async ({ page, practice }) => {
    await chooseAction(page, 'Letter', 'Edit');
    await page.getByLabel('Title').fill('Referral');
    await expectAccessible(page);
    const changes = { version: 1, title: 'Letter', kind: 'pregnancy_card' };
    await (await practice.getApi()).put(`/dossiers/${dossier.id}/documents/${letterId}`, changes);

    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Keep my changes' }).click();
    await expect(page.getByRole('radio', { name: 'Pregnancy card' })).toBeChecked();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('row', { name: 'Referral' })).toContainText('Pregnancy card');
  });

  test('deletes one after a confirmation', async ({ page }) => {
    await chooseAction(page, 'Letter', 'Delete');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('link', { name: 'Documents 1' })).toBeVisible();
    await expect(page.getByRole('row', { name: 'Letter' })).toBeHidden();
  });

  test('does not offer a midwife the deleted items', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Deleted items' })).toHaveCount(0);
  });
});

test('an admin purges a deleted document, which is logged', async ({ page, practice }) => {
  const documentId = await addDocument(practice, dossier, pdf, { title: 'Misfiled letter' });
  await (await practice.getApi()).send('DELETE', `/dossiers/${dossier.id}/documents/${documentId}`);
  await signIn(page, practice.logins.admin, practice.getUrl(`clients/${dossier.id}/documents`));
  await page.getByRole('button', { name: 'Deleted items' }).click();
  await expect(page.getByRole('listitem')).toContainText('Misfiled letter');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Erase for good' }).click();
  await expectAccessible(page);
  await confirmDialog(page, 'Erase for good');

  await expect(page.getByText('No deleted items')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('main').getByRole('link', { name: 'Access log' }).click();
  await expect(page.getByRole('row', { name: 'Erased for good' })).toContainText('Marit Visser');
});

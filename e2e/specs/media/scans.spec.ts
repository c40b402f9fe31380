import { expectAccessible } from '../../support/accessibility';
import {
  chooseFiles,
  createFile,
  createImage,
  dispatchFileEvent,
  receiveDownload,
} from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { addScanStudy } from '../../support/media';
import { chooseAction, confirmDialog } from '../../support/controls';

let dossier;
let clientApi;

test.beforeEach(async ({ practice }) => {
  ({ dossier, clientApi } = await practice.createLinkedDossier());
});

async function listClientStudies() {
  return (await clientApi.get(`/dossiers/${dossier.id}/scans`)).items;
}

function getUploadDialog(page) {
  return page.getByRole('dialog', { name: 'Images for Sanne de Vries' });
}

test.describe('a dossier without scans', () => {
  test.beforeEach(async ({ page, openAsMidwife }) => {
    await openAsMidwife(`clients/${dossier.id}/scans`);
    await expect(page.getByText('No scans yet')).toBeVisible();
  });

  test('picked images become an unshared scan of the usual kind', async ({ page }) => {
    await expectAccessible(page);
    await chooseFiles(page.getByRole('main'), [
      await createImage('profile.JPG'),
      await createImage('no-extension', 'png'),
    ]);
    await expect(page.getByLabel('Kind of scan')).toHaveValue('twenty_week');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Add 2 images' }).click();
    await expect(getUploadDialog(page)).toContainText('2 of 2 added');
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByRole('group', { name: /^20-week scan/ })).toContainText('2 images');
    expect(await listClientStudies()).toEqual([]);
  });

  for (const eventType of ['drop', 'paste']) {
    test(`a ${eventType} starts a new scan`, async ({ page }) => {
      await dispatchFileEvent(page.getByText('Drag or paste images for'), eventType, [
        await createImage('a.jpg'),
      ]);

      await page.getByRole('button', { name: 'Add 1 image' }).click();

      await expect(getUploadDialog(page)).toContainText('1 of 1 added');
    });
  }
});

test.describe('the upload dialog', () => {
  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    await addScanStudy(practice, dossier, []);
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('link', { name: 'Scans 1' }).click();
    await page.getByRole('button', { name: 'Add images' }).click();
    await expect(getUploadDialog(page)).toBeVisible();
  });

  test('names the cause of each bad file and keeps the good one', async ({ page }) => {
    const image = await createImage('good.jpg');
    const expectedErrors = [
      [createFile('photo.heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'HEIC photo'],
      [createFile('IM0001', `${'\0'.repeat(128)}DICM`), 'DICOM file'],
      [createFile('empty.jpg', ''), 'is empty'],
      [createFile('truncated.jpg', image.buffer.subarray(0, 1500)), 'damaged or incomplete'],
      [createFile('large.jpg', Buffer.alloc(20 * 1024 * 1024 + 1)), 'larger than 20 MB'],
    ];

    await chooseFiles(getUploadDialog(page), [...expectedErrors.map(([file]) => file), image]);

    for (const [{ name }, expectedText] of expectedErrors) {
      await expect(page.getByRole('listitem').filter({ hasText: name })).toContainText(
        expectedText,
      );
    }
    await expect(getUploadDialog(page)).toContainText('1 of 6 added');
    await expectAccessible(page);
  });

  test('stores a file once when it is retried after a lost response', async ({ page }) => {
    await page.route(
      '**/images',
      async (route) => {
        expect((await route.fetch()).status()).toBe(201);
        await route.abort();
      },
      { times: 1 },
    );
    await dispatchFileEvent(getUploadDialog(page), 'drop', [await createImage('a.jpg')]);
    await expect(page.getByRole('alert')).toContainText('No connection');

    await page.getByRole('button', { name: 'Try a.jpg again' }).click();
    await expect(getUploadDialog(page)).toContainText('1 of 1 added');
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByRole('button', { name: 'View a.jpg' })).toHaveCount(1);
  });

  test('takes a paste without starting a new scan behind it', async ({ page }) => {
    await dispatchFileEvent(page.locator('body'), 'paste', [await createImage('a.jpg')]);

    await expect(getUploadDialog(page)).toContainText('1 of 1 added');
    await expect(page.getByLabel('Kind of scan')).toHaveCount(0);
  });

  test('shows progress and asks before stopping', async ({ page }) => {
    await page.route('**/images', () => {});
    await chooseFiles(getUploadDialog(page), [await createImage('a.jpg')]);
    await expect(page.getByRole('progressbar', { name: 'a.jpg' })).toBeVisible();
    await expectAccessible(page);

    await page.keyboard.press('Escape');
    await expect(page.getByRole('alertdialog')).toContainText('Stop uploading?');
    await expectAccessible(page);
    await confirmDialog(page, 'Stop uploading');

    await expect(page.getByRole('group', { name: /^20-week scan/ })).toContainText('0 images');
  });

  test('aborts an upload when staff leave the page', async ({ page }) => {
    await page.route('**/images', () => {});
    await chooseFiles(getUploadDialog(page), [await createImage('a.jpg')]);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await page.evaluate(() => history.back());
    const failureEvent = page.waitForEvent(
      'requestfailed',
      (request) => request.method() === 'POST',
    );

    await page.getByRole('button', { name: 'Discard' }).click();

    expect((await failureEvent).url()).toMatch(/\/images$/);
  });

  test('continues after signing in again when the session had ended', async ({
    page,
    practice,
  }) => {
    await page.request.post('/auth/logout', { data: {} });
    await chooseFiles(getUploadDialog(page), [await createImage('a.jpg')]);

    await page.getByLabel('Password', { exact: true }).fill(practice.logins.midwife.password);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(getUploadDialog(page)).toContainText('1 of 1 added');
  });
});

test.describe('a shared scan with three images', () => {
  let images;

  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    images = await Promise.all(['1.jpg', '2.jpg', '3.jpg'].map((name) => createImage(name)));
    await addScanStudy(practice, dossier, images, { shared: true });
    await openAsMidwife(`clients/${dossier.id}/scans`);
    await expect(page.getByRole('group').locator('img')).toHaveCount(3);
  });

  test('asks before adding images, naming the client', async ({ page }) => {
    await expectAccessible(page);
    await dispatchFileEvent(page.getByRole('group'), 'drop', [await createImage('4.jpg')]);
    await expect(page.getByRole('alertdialog')).toContainText(
      'Are these images for Sanne de Vries?',
    );
    await expectAccessible(page);
    expect((await listClientStudies())[0].images).toHaveLength(3);

    await confirmDialog(page, 'Add images');

    await expect(getUploadDialog(page)).toContainText('1 of 1 added');
    expect((await listClientStudies())[0].images).toHaveLength(4);
  });

  test('previews its images by keyboard', async ({ page }) => {
    await page.getByRole('button', { name: 'View 1.jpg' }).press('Enter');
    await expect(page.getByRole('button', { name: 'Previous image' })).toBeFocused();

    await page.keyboard.press('ArrowLeft');

    await expect(page.getByRole('dialog')).toContainText('3 of 3');
    await expect(page.getByRole('img', { name: '3.jpg' })).toHaveJSProperty('naturalWidth', 800);
    await expectAccessible(page);
  });

  test('asks for a new link when an image is refused', async ({ page }) => {
    await page.route('**/dev/storage/**', (route) => route.fulfill({ status: 403 }), { times: 1 });

    await page.getByRole('button', { name: 'View 1.jpg' }).click();

    await expect(page.getByRole('img', { name: '1.jpg' })).toHaveJSProperty('naturalWidth', 800);
  });

  test('downloads the original of an image', async ({ page }) => {
    await page.getByRole('button', { name: 'View 2.jpg' }).click();

    const download = await receiveDownload(page.getByRole('button', { name: 'Download original' }));

    expect(download).toEqual({ name: '2.jpg', buffer: images[1].buffer });
  });

  test('loses an image after a confirmation', async ({ page }) => {
    await page.getByRole('button', { name: 'View 2.jpg' }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await expectAccessible(page);

    await confirmDialog(page, 'Delete');

    await expect(page.getByRole('group')).toContainText('2 images');
  });

  test('is edited', async ({ page }) => {
    await chooseAction(page, '20-week scan', 'Edit');
    await page.getByLabel('Kind of scan').selectOption('growth');
    await page.getByLabel('Note (visible to the client)').fill('Growing well');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Save' }).click();

    await expect.poll(listClientStudies).toMatchObject([{ kind: 'growth', note: 'Growing well' }]);
  });

  test('is deleted after a confirmation', async ({ page }) => {
    await chooseAction(page, '20-week scan', 'Delete');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('No scans yet')).toBeVisible();
    expect(await listClientStudies()).toEqual([]);
  });

  test('is unshared with its switch', async ({ page }) => {
    await page.getByRole('switch', { name: /^Share 20-week scan/ }).click();

    await expect.poll(listClientStudies).toEqual([]);
  });
});

test('several scans are shared at once', async ({ page, practice, openAsMidwife }) => {
  for (const kind of ['early', 'dating', 'growth'])
    await addScanStudy(practice, dossier, [], { kind });
  await openAsMidwife(`clients/${dossier.id}/scans`);
  await page.getByRole('checkbox', { name: /Early scan/ }).check();
  await page.getByRole('checkbox', { name: /Dating scan/ }).check();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await expect(page.getByText('2 items are now shared')).toBeVisible();
  expect((await listClientStudies()).map(({ kind }) => kind).sort()).toEqual(['dating', 'early']);
});

import { expectAccessible } from '../../support/accessibility';
import { expect, test } from '../../support/fixtures';
import { signIn } from '../../support/signIn';

test.beforeEach(async ({ page, practice }) => {
  await signIn(page, practice.logins.admin, practice.getUrl('profile'));
});

async function saveProfile(page) {
  await page.getByRole('button', { name: 'Save' }).click();
}

test('details as people type them reach the client', async ({ page, practice }) => {
  const { clientApi } = await practice.createLinkedDossier();
  await page.getByLabel('Practice name').fill('Praktijk Één');
  await page.getByLabel('Postcode').fill('1017ab');
  await page.getByLabel('Urgent number').fill('0031 6-8765 4321');
  await page.getByLabel('When to call').fill('Bij bloedverlies.\nBij minder leven.');

  await saveProfile(page);

  await expect(page.getByLabel('Postcode')).toHaveValue('1017 AB');
  await expect(page.getByRole('banner')).toContainText('Praktijk Één');
  expect(await clientApi.get(`/practices/${practice.id}`)).toMatchObject({
    urgentPhone: '+31687654321',
    whenToCall: 'Bij bloedverlies.\nBij minder leven.',
  });
  await expectAccessible(page);
});

test('the preview follows the input', async ({ page }) => {
  await page.getByLabel('City').fill('Zeist');

  await expect(page.getByRole('region', { name: 'What clients see' })).toContainText('Zeist');
});

test('an invalid postcode is reported beside its field', async ({ page }) => {
  await page.getByLabel('Postcode').fill('12');

  await saveProfile(page);

  await expect(page.getByLabel('Postcode')).toHaveAccessibleDescription(/such as 1234 AB/);
  await expectAccessible(page);
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await page.getByLabel('City').fill('Zeist');

  await page.getByRole('link', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('City')).toHaveValue('Zeist');
});

test('two saves in a row succeed, and leaving then does not ask', async ({ page }) => {
  for (const postcode of ['1017', '3701']) {
    await page.getByLabel('Postcode').fill(`${postcode}ab`);
    await saveProfile(page);
    await expect(page.getByLabel('Postcode')).toHaveValue(`${postcode} AB`);
    await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
  }

  await page.getByRole('link', { name: 'Clients' }).click();

  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
});

test("a colleague's change is merged, not overwritten", async ({ page, practice }) => {
  await page.getByLabel('City').fill('Zeist');
  const api = await practice.getApi();
  const { version, name, postcode, city, phone, email } = await api.get('');
  await api.put('', { version, name, postcode, city, phone, email, street: 'Slotlaan 1' });

  await saveProfile(page);
  await page.getByRole('button', { name: 'Keep my changes' }).click();
  await expect(page.getByLabel('Street and number')).toHaveValue('Slotlaan 1');
  await saveProfile(page);

  await expect.poll(() => api.get('')).toMatchObject({ street: 'Slotlaan 1', city: 'Zeist' });
});

import { expectAccessible } from '../../support/accessibility';
import { confirmDialog } from '../../support/controls';
import { expect, test } from '../../support/fixtures';
import { signIn, submitSignIn } from '../../support/signIn';

const NEW_PASSWORD = 'another long test password';

async function submitPasswordChange(page, currentPassword) {
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();
}

test.describe('a client on the web', () => {
  let login;

  test.beforeEach(async ({ page, practice }) => {
    ({ login } = await practice.createLinkedDossier());
    await signIn(page, login);
  });

  test('gets a link to the app', async ({ page }) => {
    await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
      'href',
      'kiem://',
    );
    await expectAccessible(page);
  });

  test('changes her password', async ({ page, publicApi }) => {
    await submitPasswordChange(page, login.password);

    await expect(page.getByText('Your password has been changed')).toBeVisible();
    await expect(
      publicApi.signIn({ ...login, password: NEW_PASSWORD }, 'app'),
    ).resolves.toBeDefined();
  });

  test('keeps her input when the current password is wrong', async ({ page }) => {
    await submitPasswordChange(page, 'not the current password');

    await expect(page.getByRole('alert')).toContainText('This password is not right');
    await expect(page.getByLabel('New password')).toHaveValue(NEW_PASSWORD);
  });

  test('deletes her account and cannot sign in again', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await expectAccessible(page);

    await confirmDialog(page, 'Delete my account');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await submitSignIn(page, login);

    await expect(page.getByRole('alert')).toContainText('do not match');
  });
});

test.describe('a midwife', () => {
  test.beforeEach(({ openAsMidwife }) => openAsMidwife('account'));

  test('changes her password and stays signed in', async ({ page, practice }) => {
    await submitPasswordChange(page, practice.logins.midwife.password);
    await expect(page.getByText('Your password has been changed')).toBeVisible();

    await page.reload();

    await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
    await expectAccessible(page);
  });

  test('changes the language of the console and of her account', async ({
    page,
    practice,
    publicApi,
  }) => {
    const midwifeApi = await publicApi.signIn(practice.logins.midwife, 'console');
    await midwifeApi.put('/me', { language: 'en' });

    await page.getByRole('radio', { name: 'Nederlands' }).click();

    await expect(page.getByRole('heading', { name: 'Mijn account' })).toBeVisible();
    await expect.poll(() => midwifeApi.get('/me')).toMatchObject({ language: 'nl' });
  });
});

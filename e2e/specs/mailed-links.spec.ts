import { expectAccessible } from '../support/accessibility';
import { expect, test as baseTest } from '../support/fixtures';

const NEW_PASSWORD = 'a new and long password';

const test = baseTest.extend<{ resetUrl: string }>({
  resetUrl: async ({ publicApi, practice, inbox }, provide) => {
    const { email } = practice.logins.midwife;
    await publicApi.post('/auth/forgot', { email });
    const token = await inbox.waitForMatch(email, /\/reset\?lang=\w+#(\S+)/);
    await provide(`/reset?lang=en#${token}`);
  },
});

test.use({ viewport: { width: 320, height: 640 } });

test('the invite page shows the code and hands it to the app', async ({ page }) => {
  await page.goto('/invite?lang=en#7K4MQ2XD');

  await expect(page.getByText('7K4M-Q2XD')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    'kiem://invite#7K4MQ2XD',
  );
  await expectAccessible(page);
});

test('the invite page keeps the code when the language changes', async ({ page }) => {
  await page.goto('/invite?lang=en#7K4MQ2XD');

  await page.getByLabel('Language').selectOption('ar');

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByText('7K4M-Q2XD')).toBeVisible();
});

test('an invite link without its code says what to do', async ({ page }) => {
  await page.goto('/invite?lang=en');

  await expect(page.getByText('This link is not complete')).toBeVisible();
});

test('the reset page sets a password that signs in', async ({
  page,
  resetUrl,
  practice,
  request,
}) => {
  await page.goto(resetUrl);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('heading', { name: 'Your password has changed' })).toBeVisible();
  const login = { email: practice.logins.midwife.email, password: NEW_PASSWORD };
  await expect(await request.post('/auth/login', { data: login })).toBeOK();
});

test('the reset page refuses a short password and keeps it', async ({ page, resetUrl }) => {
  await page.goto(resetUrl);

  await page.getByLabel('New password').fill('short');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('alert')).toHaveText('Use 12 to 128 characters.');
  await expect(page.getByLabel('New password')).toHaveValue('short');
  await expectAccessible(page);
});

test('the reset page reports a lost connection', async ({ page, resetUrl, context }) => {
  await page.goto(resetUrl);
  await context.setOffline(true);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('an unknown reset link says how to get a new one', async ({ page }) => {
  await page.goto('/reset?lang=en#unknown-token');

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
});

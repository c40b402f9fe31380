import { expectAccessible } from '../../support/accessibility';
import { expect, test } from '../../support/fixtures';
import { CLIENT_PASSWORD, createEmail, Practice } from '../../support/practice';
import { signIn } from '../../support/signIn';
import { inviteStaff } from '../../support/staff';

test('a new colleague creates an account and lands in the practice', async ({
  page,
  practice,
  inbox,
}) => {
  await page.goto(await inviteStaff(practice, inbox, createEmail('colleague')));
  await page.getByLabel('Your name').fill('Zoë van ’t Hof');
  await page.getByLabel('Password', { exact: true }).fill(CLIENT_PASSWORD);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page).toHaveURL(practice.getUrl('agenda'));
  await expect(page.getByRole('banner')).toContainText('Zoë van ’t Hof');
});

test('a client signs in first and becomes staff with the same account', async ({
  page,
  practice,
  inbox,
}) => {
  const { login } = await practice.createLinkedDossier();
  await page.goto(await inviteStaff(practice, inbox, login.email, 'assistant'));
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Your name').fill('Sanne de Vries');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expect(page).toHaveURL(practice.getUrl('agenda'));
});

test('a signed-in midwife joins a second practice', async ({
  page,
  practice,
  publicApi,
  inbox,
}) => {
  const secondPractice = await Practice.create(publicApi, inbox, 'Praktijk Het Anker');
  await signIn(page, practice.logins.midwife);
  await page.goto(await inviteStaff(secondPractice, inbox, practice.logins.midwife.email));
  await expect(page.getByLabel('Your name')).toHaveValue('Fenna Bakker');

  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expect(page).toHaveURL(secondPractice.getUrl('agenda'));
  await expect(page.getByRole('combobox', { name: 'Practice' }).getByRole('option')).toHaveCount(2);
});

test("a new colleague gets her own account in a browser with another's session", async ({
  page,
  practice,
  inbox,
}) => {
  await signIn(page, practice.logins.admin);
  await page.goto(await inviteStaff(practice, inbox, createEmail('colleague')));
  await page.getByLabel('Your name').fill('Zoë Smit');
  await page.getByLabel('Password', { exact: true }).fill(CLIENT_PASSWORD);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('banner')).toContainText('Zoë Smit');
});

test('a link without its token is reported as invalid', async ({ page }) => {
  await page.goto('/console/join');

  await expect(page.getByRole('heading', { name: 'This invite is no longer valid' })).toBeVisible();
});

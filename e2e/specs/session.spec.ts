import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { Practice } from '../support/practice';
import { signIn, submitSignIn } from '../support/signIn';
import { inviteStaff } from '../support/staff';

test('staff land on the agenda of their practice', async ({ page, practice }) => {
  await signIn(page, practice.logins.midwife);

  await expect(page.getByRole('heading', { name: 'Agenda' })).toBeVisible();
  await expect(page.getByRole('banner')).toContainText('Verloskundigen De Linde');
  await expectAccessible(page);
});

test('a wrong password shows a message and keeps the address', async ({ page, practice }) => {
  const { email } = practice.logins.midwife;
  await page.goto('/console/');

  await submitSignIn(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('do not match');
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
  await expectAccessible(page);
});

test('forgot password mails a reset link', async ({ page, practice, inbox }) => {
  const { email } = practice.logins.midwife;
  await page.goto('/console/');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(page.getByRole('heading', { name: 'Forgot your password?' })).toBeVisible();

  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();

  await expect(page.getByRole('status')).toContainText(email);
  await inbox.waitForMatch(email, /(\/reset\?lang=\w+#\S+)/);
  await expectAccessible(page);
});

test('tabs that load at the same time share the session', async ({
  page,
  context,
  openAsMidwife,
}) => {
  await openAsMidwife('clients');
  const tabs = [page, await context.newPage(), await context.newPage()];

  await Promise.all(tabs.map((tab) => tab.goto(page.url())));

  for (const tab of tabs) await expect(tab.getByRole('heading', { name: 'Clients' })).toBeVisible();
});

test('an expired access token is renewed without a sign-in', async ({ page, openAsMidwife }) => {
  await openAsMidwife('agenda');
  await page.route(
    '**/dossiers?*',
    (route) => route.continue({ headers: { authorization: 'Bearer expired' } }),
    { times: 1 },
  );

  await page.getByRole('link', { name: 'Clients' }).click();

  await expect(page.getByText('No clients in care')).toBeVisible();
});

test('signing out ends the session in every tab', async ({ page, context, openAsMidwife }) => {
  await openAsMidwife('clients');
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await expect(otherTab.getByRole('heading', { name: 'Clients' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

test('30 idle minutes end the session', async ({ page, context, openAsMidwife }) => {
  await page.clock.install();
  await openAsMidwife('clients');

  await page.clock.fastForward('30:10');

  await expect(page.getByRole('status')).toContainText('after 30 minutes without activity');
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('activity restarts the idle timeout', async ({ page, openAsMidwife }) => {
  await page.clock.install();
  await openAsMidwife('clients');

  await page.clock.fastForward('20:00');
  await page.keyboard.press('Tab');
  await page.clock.fastForward('20:00');

  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
});

test('the language choice survives a reload', async ({ page, openAsMidwife }) => {
  await openAsMidwife('clients');

  await page.getByRole('button', { name: 'Nederlands' }).click();
  await expect(page.getByRole('heading', { name: 'Cliënten' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Cliënten' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
});

test('a midwife of two practices switches between them', async ({
  page,
  practice,
  publicApi,
  inbox,
}) => {
  const { midwife } = practice.logins;
  const otherPractice = await Practice.create(publicApi, inbox, 'Praktijk Zuid');
  const [, token] = (await inviteStaff(otherPractice, inbox, midwife.email)).split('#');
  const midwifeApi = await publicApi.signIn(midwife, 'console');
  await midwifeApi.post('/staff-invites/accept', { token, name: 'Fenna' });
  await practice.createDossier({ givenName: 'Amira' });
  await otherPractice.createDossier({ givenName: 'Zofia' });
  await signIn(page, midwife, practice.getUrl('clients'));
  await expect(page.getByRole('link', { name: 'Amira' })).toBeVisible();

  await page.getByRole('combobox', { name: 'Practice' }).selectOption('Praktijk Zuid');
  await expect(page.getByRole('heading', { name: 'Agenda' })).toBeVisible();
  await page.getByRole('link', { name: 'Clients' }).click();

  await expect(page.getByRole('link', { name: 'Zofia' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Amira' })).toBeHidden();
  await expectAccessible(page);
});

test('a midwife who opens an admin page lands on the agenda', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await openAsMidwife('staff');

  await expect(page).toHaveURL(practice.getUrl('agenda'));
  await expect(page.getByRole('banner').getByRole('navigation').getByRole('link')).toHaveText([
    'Agenda',
    'Clients',
  ]);
});

test('an unknown address offers the start page', async ({ page }) => {
  await page.goto('/console/no-such-page');

  await expect(page.getByRole('link', { name: 'Go to the start page' })).toBeVisible();
  await expectAccessible(page);
});

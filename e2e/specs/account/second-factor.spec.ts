import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { expectAccessible } from '../../support/accessibility';
import { SECOND_FACTOR_SERVER_URL } from '../../support/environment';
import { receiveDownload } from '../../support/files';
import { expect, test } from '../../support/fixtures';
import { CLIENT_PASSWORD, createEmail, createPhoneNumber, getDate } from '../../support/practice';
import { enrollTotp, waitForSignInCode } from '../../support/secondFactor';
import { submitSignIn } from '../../support/signIn';
import { waitForJoinUrl } from '../../support/staff';

test.use({ baseURL: SECOND_FACTOR_SERVER_URL });

async function submitCode(page, code, label = '6-digit code') {
  await page.getByRole('textbox', { name: label }).fill(code);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

async function enrollWithTypedSecret(page) {
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expectAccessible(page);
  const secret = (await page.getByRole('code').textContent()).replaceAll(' ', '');
  await submitCode(page, new TOTP({ secret }).generate());
}

async function confirmRecoveryCodes(page) {
  await page.getByRole('checkbox', { name: 'I have saved them' }).check();
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('staff enroll an authenticator and get recovery codes', async ({ page, practice, inbox }) => {
  const login = practice.logins.midwife;
  await page.goto('/console/');
  await submitSignIn(page, login);
  await submitCode(page, await waitForSignInCode(inbox, login.email));

  await enrollWithTypedSecret(page);
  const download = await receiveDownload(page.getByRole('button', { name: 'Download' }));
  await expect(page.getByRole('listitem')).toHaveText(download.buffer.toString().split('\n'));
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await expectAccessible(page);
  await confirmRecoveryCodes(page);

  await expect(page).toHaveURL(practice.getUrl('agenda'));
});

test.describe('an admin with an authenticator', () => {
  let enrollment;

  test.beforeEach(async ({ page, practice, publicApi, inbox }) => {
    enrollment = await enrollTotp(publicApi, inbox, practice.logins.admin);
    await page.goto(practice.getUrl('profile'));
    await submitSignIn(page, practice.logins.admin);
    await expect(page.getByLabel('6-digit code')).toBeFocused();
  });

  async function submitRecoveryCode(page) {
    await page.getByRole('button', { name: 'Use a recovery code' }).click();
    await submitCode(page, enrollment.recoveryCodes[0], 'Recovery code');
  }

  test('signs in with a code that is typed with a space', async ({ page }) => {
    await submitCode(page, enrollment.generateNextCode().replace(/^\d{3}/, '$& '));

    await expect(page.getByRole('heading', { name: 'Practice profile' })).toBeVisible();
  });

  test('is told that a code is wrong', async ({ page }) => {
    await submitCode(page, '12345');

    await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(
      'This code is not right.',
    );
    await expectAccessible(page);
  });

  test('can go back to the password', async ({ page }) => {
    await page.getByRole('button', { name: 'Back to sign-in' }).click();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('signs in again with a recovery code without losing a form', async ({ page, practice }) => {
    await submitCode(page, enrollment.generateNextCode());
    await page.getByLabel('City').fill('Zeist');
    await page.request.post('/auth/logout', { data: {} });
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByLabel('Password', { exact: true }).fill(practice.logins.admin.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitRecoveryCode(page);

    await expect(page.getByLabel('City')).toHaveValue('Zeist');
    await expect
      .poll(() => enrollment.api.get(`/staff/practices/${practice.id}`))
      .toMatchObject({ city: 'Zeist' });
  });
});

test.describe('an invited user', () => {
  let practiceApi;

  test.beforeEach(async ({ practice, publicApi, inbox }) => {
    const { api } = await enrollTotp(publicApi, inbox, practice.logins.admin);
    practiceApi = {
      post: (path, body) => api.post(`/staff/practices/${practice.id}${path}`, body),
    };
  });

  /** Creates a client whose phone number is verified by an SMS invitation. */
  async function createClientWithPhone(publicApi, inbox) {
    const client = {
      email: createEmail(),
      password: CLIENT_PASSWORD,
      phone: createPhoneNumber(),
    };
    const { email, password, phone } = client;
    await practiceApi.post('/dossiers', {
      id: randomUUID(),
      givenName: 'Sanne',
      familyName: 'de Vries',
      phone,
      language: 'en',
      startDate: getDate(-70),
      inviteChannel: 'sms',
    });
    const code = await inbox.waitForInviteCode(phone);
    await publicApi.post('/invites/verify-email', { code, email });
    await publicApi.post('/invites/accept', {
      code,
      email,
      password,
      emailCode: await waitForSignInCode(inbox, email),
    });
    return client;
  }

  test('who is a client signs in with an SMS code', async ({ page, publicApi, inbox }) => {
    const client = await createClientWithPhone(publicApi, inbox);
    await page.goto('/console/');
    await submitSignIn(page, client);
    await expect(page.getByText('We sent a code by SMS')).toBeVisible();
    await expectAccessible(page);

    await submitCode(page, await waitForSignInCode(inbox, client.phone));

    await expect(page).toHaveURL('/console/account');
  });

  test('who is a client gets the code by e-mail instead', async ({ page, publicApi, inbox }) => {
    const client = await createClientWithPhone(publicApi, inbox);
    await page.goto('/console/');
    await submitSignIn(page, client);

    await page.getByRole('button', { name: 'Send by e-mail instead' }).click();
    await expect(page.getByText('We e-mailed a code')).toBeVisible();
    await submitCode(page, await waitForSignInCode(inbox, client.email, 2));

    await expect(page).toHaveURL('/console/account');
  });

  test('with a new account enrolls before entering the practice', async ({
    page,
    practice,
    inbox,
  }) => {
    const email = createEmail('colleague');
    await practiceApi.post('/member-invitations', { email, role: 'midwife' });
    await page.goto(await waitForJoinUrl(inbox, email));
    await page.getByLabel('Your name').fill('Zoë Smit');
    await page.getByLabel('Password', { exact: true }).fill(CLIENT_PASSWORD);

    await page.getByRole('button', { name: 'Create account' }).click();
    await enrollWithTypedSecret(page);
    await confirmRecoveryCodes(page);

    await expect(page).toHaveURL(practice.getUrl('agenda'));
  });

  test('with a client account passes its code and then enrolls', async ({
    page,
    practice,
    publicApi,
    inbox,
  }) => {
    const { email, password, phone } = await createClientWithPhone(publicApi, inbox);
    await practiceApi.post('/member-invitations', { email, role: 'assistant' });
    await page.goto(await waitForJoinUrl(inbox, email));
    await page.getByLabel('Password', { exact: true }).fill(password);

    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitCode(page, await waitForSignInCode(inbox, phone));
    await page.getByLabel('Your name').fill('Sanne de Vries');
    await page.getByRole('button', { name: 'Accept invite' }).click();
    await enrollWithTypedSecret(page);
    await confirmRecoveryCodes(page);

    await expect(page).toHaveURL(practice.getUrl('agenda'));
  });
});

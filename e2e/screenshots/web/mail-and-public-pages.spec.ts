import { randomUUID } from 'node:crypto';
import { SECOND_FACTOR_SERVER_URL } from '../../support/environment';
import { expect, test } from '../../support/fixtures';
import { CLIENT_PASSWORD, createEmail, createPhoneNumber, getDate } from '../../support/practice';
import { enrollTotp, waitForSignInCode } from '../../support/secondFactor';
import { capturePage } from '../capture';

const PHONE = { viewport: { width: 320, height: 640 } };
const VARIANTS = [
  { name: 'nl', language: 'nl', options: { viewport: { width: 768, height: 800 } } },
  { name: 'dark', language: 'nl', options: { ...PHONE, colorScheme: 'dark' } },
  ...['en', 'ar', 'uk', 'zh', 'de'].map((language) => ({
    name: language,
    language,
    options: PHONE,
  })),
];

// In the order in which `sendAllMails` causes them.
const MAIL_NAMES = [
  'invitation',
  'sign-in-code',
  'staff-invitation',
  'password-reset',
  'account-exists',
  'password-changed',
  'phone-changed',
  'email-changed',
];

/** Leads one client through every flow that sends mail. Returns each template's HTML by name. */
async function sendAllMails({ practice, publicApi, inbox }, language) {
  const [email, newEmail, phone] = [createEmail(), createEmail(), createPhoneNumber()];
  const password = CLIENT_PASSWORD;
  const { api: adminApi } = await enrollTotp(publicApi, inbox, practice.logins.admin);
  const practicePath = `/staff/practices/${practice.id}`;
  const client = { givenName: 'Sanne', familyName: 'de Vries', language, startDate: getDate(-70) };

  async function inviteClient(inviteChannel, target) {
    await adminApi.post(`${practicePath}/dossiers`, {
      ...client,
      id: randomUUID(),
      email,
      phone,
      inviteChannel,
    });
    return inbox.waitForInviteCode(target);
  }

  const { accessToken } = await publicApi.post('/invites/accept', {
    code: await inviteClient('email', email),
    password,
  });
  const clientApi = publicApi.withAccessToken(accessToken);
  await publicApi.post('/auth/login', { email, password });
  await adminApi.post(`${practicePath}/member-invitations`, { email, role: 'midwife' });
  await publicApi.post('/auth/forgot', { email });
  await publicApi.post('/invites/verify-email', { code: await inviteClient('sms', phone), email });
  await clientApi.post('/me/password', { currentPassword: password, newPassword: password });
  for (const [channel, target] of [
    ['sms', phone],
    ['email', newEmail],
  ]) {
    await clientApi.post('/me/contact', { password, channel, target });
    await clientApi.post('/me/contact/confirm', { code: await waitForSignInCode(inbox, target) });
  }

  await expect.poll(() => inbox.listMessages(email)).toHaveLength(MAIL_NAMES.length);
  const mails = (await inbox.listMessages(email)).reverse();
  const [verificationMail] = await inbox.listMessages(newEmail);
  return {
    ...Object.fromEntries(MAIL_NAMES.map((name, index) => [name, mails[index].html])),
    'verification-code': verificationMail.html,
  };
}

function submitPassword(password, status) {
  return async (page) => {
    await page.route('**/auth/reset', (route) => route.fulfill({ status, json: { fields: {} } }));
    await page.locator('#password').fill(password);
    await page.keyboard.press('Enter');
    await page.locator('#done:visible, #error:not(:empty)').waitFor();
  };
}

const PUBLIC_PAGES = {
  invite: ['invite', '#7K4MQ2XD'],
  'invite-incomplete': ['invite', ''],
  reset: ['reset', '#token'],
  'reset-too-short': ['reset', '#token', submitPassword('kort', 422)],
  'reset-done': ['reset', '#token', submitPassword(CLIENT_PASSWORD, 204)],
  'reset-expired': ['reset', ''],
};

for (const { name: variant, language, options } of VARIANTS) {
  test.describe(variant, () => {
    // Only this server mails a sign-in code.
    test.use({ ...options, baseURL: SECOND_FACTOR_SERVER_URL });

    test('mail', async ({ page, practice, publicApi, inbox }) => {
      const mails = await sendAllMails({ practice, publicApi, inbox }, language);
      for (const [name, html] of Object.entries(mails)) {
        await page.route('**/mail', (route) =>
          route.fulfill({ body: html, contentType: 'text/html' }),
        );
        await page.goto('/mail');
        await capturePage(page, `mail/${variant}/${name}`, { fullPage: true });
      }
    });

    test('public pages', async ({ page }) => {
      for (const [name, [path, fragment, act]] of Object.entries(PUBLIC_PAGES)) {
        // A URL that differs only in its fragment would not load the page again.
        await page.goto('about:blank');
        await page.goto(`/${path}?lang=${language}${fragment}`);
        await act?.(page);
        await capturePage(page, `public/${variant}/${name}`, { fullPage: true });
      }
    });
  });
}

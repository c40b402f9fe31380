import { randomInt } from 'node:crypto';
import { CLIENT_PASSWORD, createEmail } from '../../support/practice';
import { waitForSignInCode } from '../../support/secondFactor';
import { getSampleLogin, test } from './phone';
import { openSecondFactorStep } from './secondFactor';

const BACK = 'common.back';

function createPhoneNumber(): string {
  return `+316${randomInt(20_000_000, 30_000_000)}`;
}

test('sign-in errors and password reset', async ({ phone }) => {
  await phone.launch();
  await phone.captureSteps([['sign-in-required', 'auth.signIn.submit', 'auth.signIn.submit']]);
  await phone.press(BACK);
  await phone.signIn(getSampleLogin('nobody'));
  await phone.capture('sign-in-refused');
  await phone.captureSteps([
    ['forgot-password-sent', 'auth.signIn.forgotPassword', 'auth.forgotPassword.submit'],
  ]);
  await phone.callDevice('setOffline(true)');
  await phone.captureSteps([['sign-in-offline', BACK, 'auth.signIn.submit']]);
});

test('wrong and expired second factor', async ({ phone, page }) => {
  await openSecondFactorStep(phone);
  await phone.fill('auth.fields.code', '000000');
  await phone.captureSteps([['second-factor-wrong'], ['second-factor-resent', 'auth.code.resend']]);
  await page.route('**/auth/second-factor', (route) =>
    route.fulfill({ status: 410, json: { code: 'challenge_expired', detail: '', fields: {} } }),
  );
  await phone.fill('auth.fields.code', '000000');
  await phone.capture('second-factor-expired');
});

test('expired invite and invite by SMS', async ({ phone, practice, inbox }) => {
  const number = createPhoneNumber();
  await practice.createDossier({ phone: number, dateOfBirth: '1994-03-07', inviteChannel: 'sms' });
  await phone.launch();
  await phone.callDevice(`openUrl('kiem://invite#VERA2345')`);
  await phone.waitForText('errors.inviteInvalid');
  await phone.capture('invite-expired');
  await phone.callDevice(`openUrl('kiem://invite#${await inbox.waitForInviteCode(number)}')`);
  await phone.fill('auth.fields.email', createEmail());
  await phone.captureSteps([
    ['invite-sms'],
    ['discard-input', BACK],
    ['invite-sms-account', 'common.discard.cancel', 'auth.code.send'],
    ['invite-sms-errors', 'auth.invite.createAccount'],
  ]);
});

test('invite for an existing account', async ({ phone, practice, inbox }) => {
  const { email } = (await practice.createLinkedDossier()).login;
  await practice.createDossier({ email, inviteChannel: 'email' });
  await phone.launch();
  await phone.callDevice(`openUrl('kiem://invite#${await inbox.waitForInviteCode(email, 2)}')`);
  await phone.waitForText('auth.invite.accountExists');
  await phone.captureSteps([['invite-existing-account'], ['sign-in-invite', 'auth.signIn.submit']]);
});

test('account changes and deletion', async ({ phone, practice, inbox }) => {
  const number = createPhoneNumber();
  await phone.launchAs((await practice.createLinkedDossier()).login, 'push=denied');
  await phone.captureSteps([
    [
      'change-password-errors',
      'common.tabs.settings',
      'settings.password.link',
      'settings.password.submit',
    ],
  ]);
  await phone.press(BACK, 'settings.contact.sms.link');
  await phone.fill('settings.contact.sms.label', number);
  await phone.fill('auth.fields.password', CLIENT_PASSWORD);
  await phone.captureSteps([['change-phone-code', 'auth.code.send']]);
  await phone.fill('auth.fields.code', await waitForSignInCode(inbox, number));
  await phone.capture('settings-phone-saved-and-push-denied');
  await phone.press('settings.about.link', 'about.support.link');
  await phone.fill('about.support.label', 'Mijn foto opent niet.');
  await phone.captureSteps([
    ['about-support-sent', 'about.message.send'],
    [
      'welcome-account-deleted',
      BACK,
      BACK,
      'settings.deleteAccount.action',
      'settings.deleteAccount.action',
      'settings.deleteAccount.confirm',
    ],
  ]);
});

test('a session that is ended elsewhere', async ({ phone, practice }) => {
  const { login, clientApi } = await practice.createLinkedDossier();
  await phone.launchAs(login);
  const passwords = { currentPassword: login.password, newPassword: 'another long password' };
  await clientApi.post('/me/password', passwords);
  await phone.waitForText('auth.welcome.sessionExpired');
  await phone.capture('welcome-session-ended');
});

test('lock without biometrics', async ({ phone, practice }) => {
  await phone.launchAs((await practice.createLinkedDossier()).login, 'biometrics=none');
  await phone.callDevice('lock()');
  await phone.fill('auth.fields.password', 'wrong password');
  await phone.captureSteps([['lock-wrong-password', 'auth.lock.submit']]);
  await phone.callDevice('setOffline(true)');
  await phone.captureSteps([['lock-offline', 'auth.lock.submit']]);
});

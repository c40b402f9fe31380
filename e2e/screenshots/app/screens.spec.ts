import { getSampleLogin, test, type Step } from './phone';
import { openSecondFactorStep } from './secondFactor';

const BACK = 'common.back';
const CLOSE = 'common.close';
const CANCEL = 'common.cancel';

/** By test title: the sample client who signs in, and the screens that she opens. */
const TOURS: Record<string, [client: string, steps: Step[]]> = {
  'home, appointments, dossier and practice': [
    'sanne',
    [
      ['home'],
      ['appointment', 'care.home.nextAppointment'],
      ['appointment-directions', 'care.appointments.directions'],
      ['appointments', CLOSE, BACK, 'care.home.appointments'],
      ['appointments-past', 'care.appointments.past'],
      ['dossier', BACK, 'care.dossier.open'],
      ['dossier-download', 'care.dossier.download'],
      ['access-log', CANCEL, 'care.dossier.accessLog'],
      ['practice', BACK, BACK, 'care.home.practice'],
      ['urgent', 'care.urgent.whenToCall'],
    ],
  ],
  'scans and documents': [
    'sanne',
    [
      ['scans', 'care.home.scans'],
      ['gallery', 'care.scanKinds.twenty_week'],
      ['gallery-share', 'care.scans.share'],
      ['documents', CANCEL, CLOSE, BACK, 'care.home.documents'],
      ['document', 'care.documents.pregnancyCard'],
      ['document-save', 'care.documents.save'],
    ],
  ],
  'ended care': ['eva', [['home-ended'], ['urgent-ended', 'care.home.urgent']]],
  'empty picker and extras': [
    'lotte',
    [
      ['picker-empty'],
      ['extras-start', 'common.tabs.extras'],
      ['extras', 'extras.week=17'],
      ['extras-arrange', 'extras.topics.arrange'],
      ['extras-leaving', 'extras.links.courses'],
      ['extras-weeks', CANCEL, 'extras.picker.open'],
    ],
  ],
  'settings and about': [
    'sanne',
    [
      ['settings', 'common.tabs.settings'],
      ['settings-appearance', 'settings.appearance.label'],
      ['settings-sign-out', CLOSE, 'settings.signOut.action'],
      ['change-email', CANCEL, 'settings.contact.email.link'],
      ['change-phone', BACK, 'settings.contact.sms.link'],
      ['change-password', BACK, 'settings.password.link'],
      ['delete-account', BACK, 'settings.deleteAccount.action'],
      ['delete-account-confirm', 'settings.deleteAccount.action'],
      ['about', CANCEL, BACK, 'settings.about.link'],
      ['about-faq', 'about.faq.link', 'about.faq.items.urgent.question'],
      ['about-privacy', BACK, 'about.privacy.link'],
      ['about-support', BACK, 'about.support.link'],
      ['about-feedback', BACK, 'about.feedback.link'],
    ],
  ],
};

for (const [title, [client, steps]] of Object.entries(TOURS)) {
  test(title, async ({ phone }) => {
    await phone.launchAs(getSampleLogin(client));
    await phone.captureSteps(steps);
  });
}

test('picker, switcher and lock', async ({ phone, page }) => {
  await phone.launchAs(getSampleLogin('elif'), 'push=undetermined');
  await phone.capture('picker');
  await page.getByRole('button', { name: /De Linde/ }).click();
  await phone.captureSteps([['home-notices'], ['switcher', 'care.picker.switchLabel']]);
  await phone.callDevice('lock()');
  await phone.captureSteps([['lock'], ['lock-password', 'auth.lock.usePassword']]);
});

test('welcome, sign-in and invite', async ({ phone }) => {
  await phone.launch();
  await phone.captureSteps([
    ['welcome'],
    ['language', 'auth.welcome.changeLanguage'],
    ['sign-in', CLOSE, 'auth.signIn.submit'],
    ['forgot-password', 'auth.signIn.forgotPassword'],
    ['invite-code', BACK, BACK, 'auth.welcome.enterCode'],
  ]);
  await phone.fill('auth.invite.codeLabel', 'MAUD2345');
  await phone.captureSteps([['invite', 'auth.invite.continue']]);
});

test('second factor', async ({ phone }) => {
  await openSecondFactorStep(phone);
  await phone.capture('second-factor');
});

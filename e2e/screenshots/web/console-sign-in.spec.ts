import { TOTP } from 'otpauth';
import { SECOND_FACTOR_SERVER_URL } from '../../support/environment';
import { test } from '../../support/fixtures';
import { enrollTotp, waitForSignInCode } from '../../support/secondFactor';
import { SAMPLE_CLIENT, SAMPLE_MIDWIFE } from './samplePractice';
import { captureConsole, fillField, runSteps, submitLogin, waitForText, type Step } from './steps';

const STATES: Record<string, [url: string, ...steps: Step[]]> = {
  'sign-in-refused': [
    '/console/',
    submitLogin({ email: 'niemand@example.org', password: 'onjuist' }),
  ],
  'forgot-password-sent': [
    '/console/forgot-password',
    fillField('E-mailadres', 'niemand@example.org'),
    'Link versturen',
  ],
  'join-invalid': ['/console/join#unknown'],
  'practice-switcher': ['/console/', submitLogin(SAMPLE_MIDWIFE), waitForText('Vraagt aandacht')],
  'client-account-delete': ['/console/', submitLogin(SAMPLE_CLIENT), 'Mijn account verwijderen'],
};

const submitCode = (code) => [fillField('Code van 6 cijfers', code), 'Bevestigen'];

async function captureAfter(page, name, steps) {
  await runSteps(page, steps);
  await captureConsole(page, `states/${name}`);
}

for (const [name, [url, ...steps]] of Object.entries(STATES)) {
  test(`console state ${name}`, async ({ page }) => {
    await page.goto(url);
    await captureAfter(page, name, steps);
  });
}

test.describe('console second factor', () => {
  test.use({ baseURL: SECOND_FACTOR_SERVER_URL });
  test.beforeEach(({ page }) => page.goto('/console/'));

  test('enrollment', async ({ page, practice, inbox }) => {
    const login = practice.logins.midwife;
    await captureAfter(page, 'second-factor-mail', [submitLogin(login)]);
    await captureAfter(
      page,
      'second-factor-enrollment',
      submitCode(await waitForSignInCode(inbox, login.email)),
    );
    const secret = (await page.getByRole('code').innerText()).replaceAll(' ', '');
    await captureAfter(
      page,
      'second-factor-recovery-codes',
      submitCode(new TOTP({ secret }).generate()),
    );
  });

  test('authenticator', async ({ page, practice, publicApi, inbox }) => {
    const login = practice.logins.midwife;
    await enrollTotp(publicApi, inbox, login);
    await captureAfter(page, 'second-factor-wrong-code', [
      submitLogin(login),
      ...submitCode('12345'),
    ]);
    await captureAfter(page, 'second-factor-recovery', ['Een herstelcode gebruiken']);
  });
});

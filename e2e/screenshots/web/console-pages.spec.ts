import { test } from '../../support/fixtures';
import { createEmail } from '../../support/practice';
import { inviteStaff } from '../../support/staff';
import { getSampleUrl, SAMPLE_ADMIN, SAMPLE_CLIENT } from './samplePractice';
import { captureConsole, submitLogin } from './steps';

const VARIANTS = {
  nl: {},
  en: { locale: 'en-GB' },
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 768, height: 1024 } },
} as const;

const STAFF_PAGES = {
  'agenda-day': 'agenda',
  'agenda-week': 'agenda?view=week',
  clients: 'clients',
  'dossier-appointments': 'clients/{Sanne}',
  'dossier-scans': 'clients/{Sanne}/scans',
  'dossier-documents': 'clients/{Sanne}/documents',
  'dossier-access-log': 'clients/{Sanne}/access-log',
  profile: 'profile',
  staff: 'staff',
  'access-log': 'access-log',
  'staff-account': 'account',
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(`console pages, ${variant}`, () => {
    test.use(options);

    test('staff', async ({ page, publicApi }) => {
      await page.goto('/console/');
      await submitLogin(SAMPLE_ADMIN)(page);
      await page.waitForURL('**/agenda');
      for (const [name, path] of Object.entries(STAFF_PAGES)) {
        await page.goto(await getSampleUrl(publicApi, path));
        await captureConsole(page, `${variant}/${name}`);
      }
    });

    test('public and client', async ({ page, practice, inbox }) => {
      const urls = {
        join: await inviteStaff(practice, inbox, createEmail('collega')),
        'forgot-password': '/console/forgot-password',
        'not-found': '/console/unknown',
        'sign-in': '/console/',
      };
      for (const [name, url] of Object.entries(urls)) {
        await page.goto(url);
        await captureConsole(page, `${variant}/${name}`);
      }
      await submitLogin(SAMPLE_CLIENT)(page);
      await page.waitForURL('**/account');
      await captureConsole(page, `${variant}/client-account`);
    });
  });
}

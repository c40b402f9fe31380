import { screen, waitFor } from '@testing-library/react-native';

import { getDateFromToday } from '../dev/memoryApi/factories';
import { fillField, pressButton, pressTab } from '../dev/testing/interactions';
import { launchApp } from '../dev/testing/renderApp';
import arabicCommon from '../src/i18n/locales/ar/common.json';
import arabicSettings from '../src/i18n/locales/ar/settings.json';
import { createLinkedDossier, launchSignedInApp, PASSWORD, signIn } from './support/client';
import { createPractice } from './support/practice';
import { createConnectedPhone, createServerClient } from './support/server';

function formatDayAndMonth(date: string): string {
  const options = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString('en-GB', options);
}

test("acceptance 1: an invite's link and a password lead to Home with the due date and week", async () => {
  const practice = await createPractice();
  const dossier = await practice.createDossier({ startDate: getDateFromToday(-140) });
  await launchApp(createConnectedPhone({ initialUrl: dossier.inviteUrl }));

  await fillField('Choose a password', PASSWORD);
  await pressButton('Create my account');

  expect(await screen.findByText('Week 21')).toBeOnTheScreen();
  expect(screen.getByText(`Due ${formatDayAndMonth(getDateFromToday(140))}`)).toBeOnTheScreen();
});

test('acceptance 2: an expired code shows the invalid-invite message and links nothing', async () => {
  const dossier = await (await createPractice()).createDossier();
  await createServerClient().post(`/dev/dossiers/${dossier.id}/expire-invitation`);
  await launchApp(createConnectedPhone());

  await pressButton('I have an invite code');
  await fillField('Invite code', dossier.inviteCode);
  await pressButton('Continue');

  expect(
    await screen.findByText('Invite no longer valid — ask your practice for a new one.'),
  ).toBeOnTheScreen();
  expect(await dossier.get()).toMatchObject({ linkedAccount: null, inviteState: 'expired' });
});

test('acceptance 10: choosing Arabic translates every label and lays out right-to-left', async () => {
  const dossier = await createLinkedDossier();
  const { phone, user } = await launchSignedInApp(dossier, { languageCodes: ['nl'] });
  await pressTab('Instellingen');
  await pressButton('Taal, Nederlands');

  await user.press(await screen.findByRole('radio', { name: 'العربية' }));

  await waitFor(() => expect(phone.log.reloadCount).toBe(1));
  await pressTab(arabicCommon.tabs.settings);
  expect(await screen.findByText(arabicSettings.signOut.action)).toHaveStyle({
    writingDirection: 'rtl',
  });
  // Latin script is left only in the app's name and the e-mail address.
  const normalizer = (text: string) => text.replace(dossier.email, '').replaceAll('Kiem', '');
  expect(screen.queryAllByText(/[a-z]/i, { normalizer })).toEqual([]);
  expect(phone.settings.isRightToLeft).toBe(true);
  const account = createServerClient(dossier.tokens.accessToken);
  await waitFor(async () => expect((await account.get('/me')).data.language).toBe('ar'));
});

test('acceptance 11: deleting the account returns to Welcome, and the old password fails', async () => {
  const { email } = await createLinkedDossier();
  const phone = createConnectedPhone();
  await launchApp(phone);
  await signIn(email);
  await screen.findByText('Week 11');

  await pressTab('Settings');
  await pressButton('Delete my account');
  await screen.findByText(/as the law requires/);
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'I have an invite code' })).toBeOnTheScreen();
  expect(await phone.gateways.cache.loadRecords()).toEqual({});
  await signIn(email);
  expect(await screen.findByText(/e-mail address and password do not match/)).toBeOnTheScreen();
});

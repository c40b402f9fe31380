import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getInstantFromNow } from '../dev/memoryApi/factories';
import { pressButton, pressTab } from '../dev/testing/interactions';
import { pullToRefresh } from '../dev/testing/renderApp';
import { createLinkedDossier, launchSignedInApp } from './support/client';
import { createPractice } from './support/practice';
import { createServerClient, waitForMessage } from './support/server';

async function createTwoDossiers() {
  const first = await createLinkedDossier(await createPractice('De Linde'));
  const second = await (await createPractice('Het Nest')).createDossier({ email: first.email });
  const account = createServerClient(first.tokens.accessToken);
  await account.post('/invites/accept', { code: second.inviteCode });
  return [first, second] as const;
}

test.each([
  ['appointments', /^Appointments/, /^Checkup/, /^Intake/],
  ['scans', /^Scans/, /^Dating scan/, /^Growth scan/],
])(
  'acceptance 3: the header switcher shows the %s of the second dossier only',
  async (_listName, tileName, firstItemName, secondItemName) => {
    const [first, second] = await createTwoDossiers();
    await first.addAppointment({ type: 'checkup' });
    await first.addScanStudy('dating', [100]);
    await second.addAppointment({ type: 'intake' });
    await second.addScanStudy('growth', [100]);
    const { user } = await launchSignedInApp(first);
    await pressButton(/De Linde/);
    await pressButton(tileName);
    await screen.findByRole('button', { name: firstItemName });
    await pressButton('Back');

    await pressButton(/^Switch dossier/);
    await user.press(await screen.findByRole('radio', { name: /Het Nest/ }));
    await pressButton(tileName);

    expect(await screen.findByRole('button', { name: secondItemName })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: firstItemName })).toBeNull();
  },
);

test('acceptance 4: an unshared appointment stays hidden, and appears when its push arrives', async () => {
  const dossier = await createLinkedDossier();
  const pushDevice = { token: randomUUID().replaceAll('-', ''), platform: Platform.OS };
  const { phone } = await launchSignedInApp(dossier, { pushDevice });
  await pressButton(/^Appointments/);
  const appointment = await dossier.addAppointment({ shared: false });

  await pullToRefresh();
  expect(await screen.findByText('No appointments planned')).toBeOnTheScreen();

  await dossier.put('/sharing', { shared: true, appointmentIds: [appointment.id] });
  await waitForMessage(pushDevice.token);
  await act(() => phone.receivePush());

  expect(await screen.findByRole('button', { name: /^Checkup/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Upcoming/ })).toBeSelected();
});

test('acceptance 5: a completed appointment is listed under Past with its status', async () => {
  const dossier = await createLinkedDossier();
  const { id, version } = await dossier.addAppointment({ startsAt: getInstantFromNow(-7) });
  await dossier.put(`/appointments/${id}/status`, { version, status: 'completed' });
  await launchSignedInApp(dossier);

  await pressButton(/^Appointments/);
  await screen.findByText('No appointments planned');
  await pressTab(/^Past/);

  expect(await screen.findByRole('button', { name: /^Checkup/ })).toHaveTextContent(/Completed/);
});

test('acceptance 7: hiding the dossier returns the app to the empty picker', async () => {
  const dossier = await createLinkedDossier();
  await launchSignedInApp(dossier);
  await screen.findByText('Week 11');
  await dossier.put('/visibility', { visible: false });

  await pullToRefresh();

  expect(await screen.findByText('No dossier shared yet — ask your practice.')).toBeOnTheScreen();
  expect(screen.queryByText('Week 11', { includeHiddenElements: true })).toBeNull();
});

test('acceptance 9: a start date of 70 days ago is week 11 in Dossier details', async () => {
  await launchSignedInApp(await createLinkedDossier());

  await pressButton(/^Dossier details/);

  expect(await screen.findByText('Start date')).toBeOnTheScreen();
  expect(screen.getByText('Week 11')).toBeOnTheScreen();
  expect(screen.getByText('10 weeks + 0 days')).toBeOnTheScreen();
});

test('the open app shows a shared appointment through the WebSocket', async () => {
  const dossier = await createLinkedDossier();
  await launchSignedInApp(dossier, { hasLiveUpdates: true });
  await pressButton(/^Appointments/);
  await screen.findByText('No appointments planned');

  await dossier.addAppointment();

  expect(await screen.findByRole('button', { name: /^Checkup/ })).toBeOnTheScreen();
});

test('the open app returns to Welcome when its session ends elsewhere', async () => {
  const dossier = await createLinkedDossier();
  const { phone } = await launchSignedInApp(dossier, { hasLiveUpdates: true });
  await screen.findByText('Week 11');

  await createServerClient().post('/auth/logout', { refreshToken: dossier.tokens.refreshToken });

  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  await waitFor(async () => expect(await phone.gateways.cache.loadRecords()).toEqual({}));
});

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { PASSWORD } from '../dev/memoryApi/createMemoryApi';
import { fillField, pressButton, pressButtons } from '../dev/testing/interactions';
import { flushPromises } from '../dev/testing/launchServices';
import { createClientFixture, launchApp, renderApp } from '../dev/testing/renderApp';
import { LOCK_TIMEOUT_MS } from './services/account/lock';

async function renderHome() {
  const fixture = createClientFixture();
  fixture.api.addScanStudy(fixture.dossier);
  const app = await renderApp({ ...fixture, biometricKind: null });
  await screen.findByText('Week 11');
  return { ...fixture, ...app };
}

async function unlockWithPassword() {
  await fillField('Password', PASSWORD);
  await pressButton('Unlock');
}

test('a cold start shows Home from the cache while no request is answered', async () => {
  const { api, phone } = await renderHome();
  await screen.unmount();
  api.interceptRequests('', () => new Promise(() => undefined));

  await launchApp(phone);

  expect(screen.getByText('Week 11')).toBeOnTheScreen();
});

test('the lock covers an open sheet, and unlocking returns to it', async () => {
  const { phone } = await renderHome();
  await pressButton(/^Scans/);
  await pressButton(/^Dating scan/);
  await pressButton('Share');

  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));
  expect(screen.queryByText('Share this photo?')).toBeNull();
  await unlockWithPassword();

  expect(await screen.findByText('Share this photo?')).toBeOnTheScreen();
});

test("under the lock, Android's back button leaves the app instead of closing a sheet", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const { api, dossier, phone } = await renderHome();
  await pressButtons(/^Scans/, /^Dating scan/, 'Share');
  api.addAppointment(dossier);
  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));
  await act(flushPromises);

  // The listener that was added last runs first.
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(() => handleBackPress());

  expect(exitApp).toHaveBeenCalled();
});

test('a hardware keyboard cannot press a button under the lock', async () => {
  const { phone } = await renderHome();

  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));

  const hiddenTile = screen.getByRole('button', { name: /^Scans/, includeHiddenElements: true });
  expect(hiddenTile).toBeDisabled();
});

test('an invite link opens under the lock', async () => {
  const { api, phone } = await renderHome();
  api.addInvite('ABCD2345', api.addDossier(null));
  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));

  await act(() => phone.openUrl('kiem://invite#ABCD2345'));
  await screen.findByText('Add to my account', { includeHiddenElements: true });
  expect(screen.queryByText('Add to my account')).toBeNull();
  await unlockWithPassword();

  expect(await screen.findByRole('button', { name: 'Add to my account' })).toBeOnTheScreen();
});

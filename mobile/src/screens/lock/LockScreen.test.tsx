import { act, screen } from '@testing-library/react-native';

import type { FakePhoneOptions } from '../../../dev/fakes/createFakePhone';
import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { createClientFixture, renderApp } from '../../../dev/testing/renderApp';
import { LOCK_TIMEOUT_MS } from '../../services/account/lock';

async function renderLockedApp(options: FakePhoneOptions = {}) {
  const app = await renderApp({ ...createClientFixture(), ...options });
  await screen.findByText('Week 11');
  await act(() => app.phone.spendTimeInBackground(LOCK_TIMEOUT_MS));
  return app;
}

async function submitPassword(password: string) {
  await fillField('Password', password);
  await pressButton('Unlock');
}

it('asks for the biometric without a press', async () => {
  await renderLockedApp({ acceptsUnlock: true });

  expect(await screen.findByText('Week 11')).toBeOnTheScreen();
});

it('unlocks with the password after the biometric was refused', async () => {
  await renderLockedApp();
  await pressButton('Use my password');

  await submitPassword(PASSWORD);

  expect(await screen.findByText('Week 11')).toBeOnTheScreen();
});

it('stays locked after a wrong password, and does not offer the passcode', async () => {
  await renderLockedApp({ biometricKind: null });

  await submitPassword('another password');

  expect(await screen.findByRole('alert')).toHaveTextContent('This password is not right.');
  expect(screen.queryByText('Week 11')).toBeNull();
  expect(screen.queryByRole('button', { name: /passcode/ })).toBeNull();
});

it('unlocks with the passcode of the phone when offline', async () => {
  const { phone } = await renderLockedApp({ biometricKind: null, acceptsUnlock: true });
  await act(() => phone.setOffline(true));
  await submitPassword(PASSWORD);

  await pressButton(/passcode/);

  expect(await screen.findByText('Week 11')).toBeOnTheScreen();
});

it('calls the urgent number while locked', async () => {
  const { phone } = await renderLockedApp();

  await pressButton(/06 12345678/);

  expect(phone.log.openedUrls).toEqual(['tel:+31612345678']);
});

it('signs out while locked', async () => {
  await renderLockedApp();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import type { FakePhoneOptions } from '../../../dev/fakes/createFakePhone';
import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { VERIFICATION_CODE } from '../../../dev/memoryApi/state';
import { fillField, pressButton, pressTab } from '../../../dev/testing/interactions';
import { createClientFixture, renderApp } from '../../../dev/testing/renderApp';

async function openSettings(options: FakePhoneOptions = {}, fixture = createClientFixture()) {
  const app = await renderApp({ ...fixture, ...options });
  await screen.findByText('Week 11');
  await pressTab('Settings');
  return { ...app, account: fixture.account };
}

describe('preferences', () => {
  it('saves the language with the account', async () => {
    const { user, account } = await openSettings();
    await pressButton('Language, English');

    await user.press(await screen.findByRole('radio', { name: 'Nederlands' }));

    expect(await screen.findByRole('button', { name: 'Taal, Nederlands' })).toBeOnTheScreen();
    await waitFor(() => expect(account.user.language).toBe('nl'));
  });

  it('changes the appearance', async () => {
    const { user } = await openSettings();
    await pressButton(/^Appearance/);

    await user.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
  });

  it('turns notifications off', async () => {
    const { user, account } = await openSettings();

    await user.press(await screen.findByRole('switch', { checked: true }));

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
    expect(account.user.pushEnabled).toBe(false);
  });

  it('leaves notifications on, and says why, when the change cannot be saved', async () => {
    const { user, api } = await openSettings();
    api.failRequests('PUT /me', 503, 'service_unavailable');

    await user.press(await screen.findByRole('switch', { checked: true }));

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { phone } = await openSettings({ pushPermission: 'denied' });

    await pressButton('Open phone settings');

    expect(phone.log.systemSettingsCount).toBe(1);
  });
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'tulips in the rain');
    await pressButton('Save password');
  }

  it('returns to Settings without asking to discard', async () => {
    const { account } = await openSettings();

    await submitPasswords(PASSWORD);

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
    expect(account.password).toBe('tulips in the rain');
  });

  it('shows a wrong current password on that field', async () => {
    await openSettings();

    await submitPasswords('another password');

    expect(await screen.findByHintText('This password is not right.')).toHaveAccessibleName(
      'Current password',
    );
  });
});

it.each([
  ['E-mail address', 'New e-mail address', 'sanne@example.com'],
  ['Mobile number', 'New mobile number', '0612345678'],
])('changes the "%s" with the password and a code', async (rowTitle, fieldLabel, target) => {
  await openSettings();
  await pressButton(new RegExp(`^${rowTitle}`));
  await fillField(fieldLabel, target);
  await fillField('Password', PASSWORD);
  await pressButton('Send code');

  await fillField('6-digit code', VERIFICATION_CODE);

  expect(await screen.findByRole('button', { name: new RegExp(target) })).toBeOnTheScreen();
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await screen.findByText(/as the law requires/);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('returns to Welcome with a confirmation', async () => {
    const { api } = await openSettings();

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(api.state.accounts.size).toBe(0);
  });

  it('reports a failure and allows another attempt', async () => {
    const { api } = await openSettings();
    api.failRequests('DELETE /me', 503, 'service_unavailable');

    await confirmDeletion();

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeEnabled();
  });

  it('tells a staff member that the staff account stays', async () => {
    const fixture = createClientFixture();
    fixture.account.user.isStaff = true;
    await openSettings({}, fixture);

    await pressButton('Delete my account');

    expect(await screen.findByText(/Your staff account stays/)).toBeOnTheScreen();
  });
});

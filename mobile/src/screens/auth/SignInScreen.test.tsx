import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { VERIFICATION_CODE } from '../../../dev/memoryApi/state';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { createClientFixture, renderApp } from '../../../dev/testing/renderApp';

async function openSignIn() {
  const { api, account } = createClientFixture();
  const app = await renderApp({ api });
  await pressButton('Sign in');
  return { ...app, account };
}

async function submitCredentials(email = 'sanne@example.org', password = PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('opens Home for an address with capitals and a trailing space', async () => {
    await openSignIn();

    await submitCredentials('Sanne@Example.org ');

    expect(await screen.findByText('Week 11')).toBeOnTheScreen();
  });

  it('keeps the input after a wrong password', async () => {
    await openSignIn();

    await submitCredentials('sanne@example.org', 'another password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/do not match/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sanne@example.org');
  });

  it('rejects an incomplete address without a request', async () => {
    const { api } = await openSignIn();

    await submitCredentials('sanne@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(api.requests).toEqual([]);
  });

  it('says "No connection" when offline', async () => {
    const { phone } = await openSignIn();
    phone.setOffline(true);

    await submitCredentials();

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  it('ignores the return key while a request is running', async () => {
    const { api, user } = await openSignIn();
    api.interceptRequests('POST /auth/login', () => new Promise(() => undefined));
    await submitCredentials();

    await user.type(screen.getByLabelText('Password'), '', { submitEditing: true });

    expect(api.requests).toHaveLength(1);
  });
});

describe('second step', () => {
  async function openSecondStep() {
    const app = await openSignIn();
    app.account.hasSecondFactor = true;
    app.account.user.phone = '+31612345678';
    await submitCredentials();
    await screen.findByText(/We have texted a code/);
    return app;
  }

  it('signs in as soon as a pasted code is complete', async () => {
    await openSecondStep();

    await fillField('6-digit code', '123 456');

    expect(await screen.findByText('Week 11')).toBeOnTheScreen();
  });

  it('shows a wrong code beside the field', async () => {
    await openSecondStep();

    await fillField('6-digit code', '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This code is not right/);
  });

  it('clears a wrong code when a new one is sent', async () => {
    await openSecondStep();
    await fillField('6-digit code', '000000');
    await screen.findByRole('alert');

    await pressButton('Send a new code');

    expect(await screen.findByDisplayValue('')).toHaveAccessibleName('6-digit code');
  });

  it('sends the code by e-mail instead', async () => {
    await openSecondStep();

    await pressButton('Send by e-mail instead');

    expect(await screen.findByText(/We have e-mailed a code/)).toBeOnTheScreen();
  });

  it('returns to the filled form when the challenge has expired', async () => {
    const { api } = await openSecondStep();
    api.failRequests('POST /auth/second-factor', 410, 'challenge_expired');
    await fillField('6-digit code', VERIFICATION_CODE);

    await pressButton('Sign in again');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('sanne@example.org');
  });
});

it('requests a reset link for the address that was typed at sign-in', async () => {
  const { api } = await openSignIn();
  await fillField('E-mail', 'sanne@example.org');
  await pressButton('Forgot your password?');

  await pressButton('Send the link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(api.requests).toMatchObject([
    { path: '/auth/forgot', input: { email: 'sanne@example.org' } },
  ]);
});

import { act, screen } from '@testing-library/react-native';

import { createMemoryApi, PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { buildPractice, getDateFromToday } from '../../../dev/memoryApi/factories';
import { VERIFICATION_CODE, type Invite } from '../../../dev/memoryApi/state';
import { fillField, pressButton, pressTab } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const CODE = '7K4MQ2XD';
const EMAIL = 'sanne@example.org';
const INVITE_URL = `kiem://invite#${CODE}`;

/** Returns an API with an invite to a dossier in week 21. */
function createInviteApi(fields: Partial<Invite> = { email: EMAIL }) {
  const api = createMemoryApi();
  api.addInvite(CODE, api.addDossier(null, { startDate: getDateFromToday(-140) }), fields);
  return api;
}

async function createAccount() {
  await fillField('Choose a password', PASSWORD);
  await pressButton('Create my account');
}

async function enterCode(code: string) {
  await fillField('Invite code', code);
  await pressButton('Continue');
}

async function expectInvitedDossier() {
  expect(await screen.findByText('Week 21')).toBeOnTheScreen();
}

describe('a new account', () => {
  it('is created from a code typed in lowercase with a hyphen', async () => {
    await renderApp({ api: createInviteApi() });
    await pressButton('I have an invite code');
    await enterCode('7k4m-q2xd');

    await createAccount();

    await expectInvitedDossier();
  });

  it('is created from a link without typing the code', async () => {
    await renderApp({ api: createInviteApi(), initialUrl: INVITE_URL });

    await createAccount();

    await expectInvitedDossier();
  });

  it('needs a password of 12 characters', async () => {
    await renderApp({ api: createInviteApi(), initialUrl: INVITE_URL });

    await fillField('Choose a password', 'elevenchars');
    await pressButton('Create my account');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 12 characters.');
  });

  it('verifies an e-mail address first when the invite came by SMS', async () => {
    await renderApp({ api: createInviteApi({ email: null }), initialUrl: INVITE_URL });
    await fillField('E-mail', EMAIL);
    await pressButton('Send code');
    await fillField('6-digit code', VERIFICATION_CODE);

    await createAccount();

    await expectInvitedDossier();
  });
});

describe('the date of birth', () => {
  async function enterDateOfBirth(text: string) {
    const api = createInviteApi({ email: EMAIL, dateOfBirth: '1994-03-07' });
    await renderApp({ api, initialUrl: INVITE_URL });
    await fillField('Your date of birth', text);
  }

  it('is repeated in words', async () => {
    await enterDateOfBirth('7/3/94');

    expect(screen.getByText('7 March 1994')).toBeOnTheScreen();
  });

  it('is accepted without separators', async () => {
    await enterDateOfBirth('07031994');

    await createAccount();

    await expectInvitedDossier();
  });

  it('shows a mismatch and keeps the password', async () => {
    await enterDateOfBirth('3-7-1994');

    await createAccount();

    expect(await screen.findByRole('alert')).toHaveTextContent(/not the date of birth/);
    expect(screen.getByLabelText('Choose a password')).toHaveDisplayValue(PASSWORD);
  });
});

describe('an existing account', () => {
  it('is linked after signing in, without retyping the code', async () => {
    const api = createInviteApi();
    api.addAccount(EMAIL);
    await renderApp({ api, initialUrl: INVITE_URL });
    await screen.findByText(/You already have an account/);
    await pressButton('Sign in');

    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    await expectInvitedDossier();
  });

  it('can be used for an SMS invite', async () => {
    const api = createInviteApi({ email: null });
    api.addAccount(EMAIL);
    await renderApp({ api, initialUrl: INVITE_URL });
    await pressButton('I already have an account');

    await fillField('E-mail', EMAIL);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    await expectInvitedDossier();
  });

  it('gets a second dossier from Settings, which becomes the active one', async () => {
    const api = createInviteApi();
    const account = api.addAccount(EMAIL);
    api.addDossier(account);
    await renderApp({ api, account });
    await pressTab('Settings');
    await pressButton('Enter an invite code');
    await enterCode(CODE);

    await pressButton('Add to my account');

    await expectInvitedDossier();
  });

  it('is not linked by opening a link alone', async () => {
    const api = createInviteApi();
    await renderApp({ api, account: api.addAccount(EMAIL), initialUrl: INVITE_URL });

    expect(await screen.findByRole('button', { name: 'Add to my account' })).toBeEnabled();
    expect(api.state.invites.has(CODE)).toBe(true);
  });

  it('is told when the invite is for another account', async () => {
    const api = createInviteApi();
    api.addAccount(EMAIL);
    await renderApp({ api, account: api.addAccount('elif@example.org'), initialUrl: INVITE_URL });

    await pressButton('Add to my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/sent to another e-mail address/);
  });
});

it('says that an unknown code is no longer valid', async () => {
  await renderApp({ initialUrl: INVITE_URL });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Invite no longer valid — ask your practice for a new one.',
  );
});

it('replaces the invite on screen when another link is opened', async () => {
  const api = createInviteApi();
  const practice = buildPractice({ name: 'Het Anker' });
  api.addInvite('ANKER234', api.addDossier(null, { practice }), { email: EMAIL });
  const { phone } = await renderApp({ api, initialUrl: INVITE_URL });
  await screen.findByText('De Linde');

  await act(() => phone.openUrl('kiem://invite#ANKER234'));

  expect(await screen.findByText('Het Anker')).toBeOnTheScreen();
});

it('forgets an invite that the user has left', async () => {
  await renderApp({ initialUrl: INVITE_URL });
  await screen.findByRole('alert');
  await pressButton('Back');

  await pressButton('I have an invite code');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('');
});

import { act, screen } from '@testing-library/react-native';

import { createMemoryApi } from '../../dev/memoryApi/createMemoryApi';
import { buildPractice } from '../../dev/memoryApi/factories';
import { createClientFixture, renderApp } from '../../dev/testing/renderApp';
import { pressButtons, pressTab, receivePush } from '../../dev/testing/interactions';

function addInvite(api: ReturnType<typeof createMemoryApi>, email: string) {
  const dossier = api.addDossier(null, { practice: buildPractice({ name: 'Het Nest' }) });
  api.addInvite('7K4MQ2XD', dossier, { email });
}

test.each(['kiem://invite#7K4MQ2XD', 'https://kiem.example/invite?lang=en#7K4MQ2XD'])(
  'a cold start from %s opens the invite',
  async (initialUrl) => {
    const api = createMemoryApi();
    addInvite(api, 'new@example.org');

    await renderApp({ api, initialUrl });

    expect(await screen.findByText('Het Nest')).toBeOnTheScreen();
  },
);

test('an invite link opens above the tabs while signed in', async () => {
  const { api, account } = createClientFixture();
  addInvite(api, account.user.email);
  const { phone } = await renderApp({ api, account });
  await screen.findByText('Week 11');

  await act(() => phone.openUrl('kiem://invite#7K4MQ2XD'));

  expect(await screen.findByText('Het Nest')).toBeOnTheScreen();
});

test('a revoked session removes the care screens', async () => {
  const { api, phone } = await renderApp(createClientFixture());
  await pressButtons(/^Dossier details/);

  api.revokeSessions();
  await receivePush(phone);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/Sanne/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('pressing the selected tab returns to Home', async () => {
  await renderApp(createClientFixture());
  await pressButtons(/^My practice/);

  await pressTab('My care');

  expect(await screen.findByText('Week 11')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { createClientFixture, pullToRefresh, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons, receivePush } from '../../../../dev/testing/interactions';

async function openDocuments() {
  const fixture = createClientFixture();
  const document = fixture.api.addDocument(fixture.dossier, { title: 'Referral letter' });
  fixture.api.addDocument(fixture.dossier, { title: 'Zwangerschapskaart', kind: 'pregnancy_card' });
  const app = await renderApp(fixture);
  await pressButtons(/^Documents/);
  await screen.findByText('Saved on this phone');
  return { ...app, document };
}

test('the pregnancy card comes first', async () => {
  await openDocuments();

  const [firstCard] = screen.getAllByRole('button', { name: /2 pages/ });

  expect(firstCard).toHaveAccessibleName(/^Pregnancy card/);
});

test('offline, only a document that is not cached is marked unavailable', async () => {
  const { phone } = await openDocuments();
  phone.setOffline(true);

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: /Not available offline/ })).toHaveAccessibleName(
    /^Referral letter/,
  );
});

test('a document that was not available offline opens on retry', async () => {
  const { phone } = await openDocuments();
  phone.setOffline(true);
  await pressButtons(/^Referral letter/);
  await screen.findByRole('heading', { name: 'Not available offline' });
  phone.setOffline(false);

  await pressButtons('Try again');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test.each([
  ['Share', 'sharedFiles'],
  ['Save', 'savedFiles'],
] as const)('%s exports the PDF under its title', async (action, logName) => {
  const { phone } = await openDocuments();

  await pressButtons(/^Referral letter/, action, `${action} document`);

  await waitFor(() => expect(phone.log[logName]).toHaveLength(1));
  expect(phone.log[logName][0]?.uri).toContain('Referral letter.pdf');
});

test('cancelling the confirmation exports nothing', async () => {
  const { phone } = await openDocuments();

  await pressButtons(/^Referral letter/, 'Share', 'Cancel');

  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  expect(phone.log.sharedFiles).toEqual([]);
});

test('a document that is unshared while open leaves the screen', async () => {
  const { api, phone, document } = await openDocuments();
  await pressButtons(/^Referral letter/);

  api.unshareItem(document);
  await receivePush(phone);

  expect(await screen.findByText('Your practice no longer shares this.')).toBeOnTheScreen();
  expect(screen.queryByText('Referral letter')).not.toBeOnTheScreen();
});

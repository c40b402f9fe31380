import { screen, waitFor } from '@testing-library/react-native';

import { createClientFixture, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons } from '../../../../dev/testing/interactions';

test('the access log says who viewed the dossier, and when', async () => {
  const fixture = createClientFixture();
  fixture.api.getRecord(fixture.dossier.id).accessEntries.push({
    date: '2027-01-05',
    actorName: 'Fenna Bakker',
    actorRole: 'midwife',
    action: 'viewed',
  });
  await renderApp(fixture);

  await pressButtons(/^Dossier details/, /^Who viewed my dossier/);

  expect(
    await screen.findByLabelText('Fenna Bakker, Midwife · Viewed your dossier'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '5 January 2027' })).toBeOnTheScreen();
});

test('the access log says so when there is no connection', async () => {
  const { phone } = await renderApp(createClientFixture());
  await pressButtons(/^Dossier details/);
  phone.setOffline(true);

  await pressButtons(/^Who viewed my dossier/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('the download hands a ZIP file to the share sheet', async () => {
  const { phone } = await renderApp(createClientFixture());

  await pressButtons(/^Dossier details/, /^Download my dossier/, 'Download');

  await waitFor(() => expect(phone.log.sharedFiles).toHaveLength(1));
  expect(phone.log.sharedFiles[0]?.uri).toMatch(/Kiem dossier [\d-]+\.zip$/);
});

test('a failed download shows its error and can be repeated', async () => {
  const { phone } = await renderApp(createClientFixture());
  await pressButtons(/^Dossier details/, /^Download my dossier/);
  phone.setOffline(true);

  await pressButtons('Download');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
});

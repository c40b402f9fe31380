import { screen } from '@testing-library/react-native';

import { createMemoryApi } from '../../../../dev/memoryApi/createMemoryApi';
import { getInstantFromNow } from '../../../../dev/memoryApi/factories';
import { pressButtons, pressTab } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

// Care may have ended with a loss, so no text may announce further visits, scans or documents.
const FURTHER_CARE_PATTERN = /\byet\b|appear here|plans one|after a visit|a new one|or pregnancy/i;

function createArchivedFixture() {
  const api = createMemoryApi();
  const account = api.addAccount();
  return { api, account, dossier: api.addDossier(account, { archivedAt: getInstantFromNow(-1) }) };
}

test.each([
  [[], 'None planned'],
  [[/^Appointments/], 'No appointments planned'],
  [[/^Scans/], '0 photos'],
  [[/^Documents/], '0 documents'],
  [[/^Dossier details/], 'Care ended on'],
])('the screen after pressing %s announces no further care', async (buttonNames, expectedText) => {
  await renderApp(createArchivedFixture());

  await pressButtons(...buttonNames);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(FURTHER_CARE_PATTERN)).not.toBeOnTheScreen();
});

test('a cancelled appointment has its status and suggests no new one', async () => {
  const fixture = createArchivedFixture();
  fixture.api.addAppointment(fixture.dossier, { status: 'cancelled' });
  await renderApp(fixture);
  await pressButtons(/^Appointments/);
  await pressTab('Past');

  await pressButtons(/^Checkup/);

  expect(await screen.findByText('Location')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(FURTHER_CARE_PATTERN)).not.toBeOnTheScreen();
});

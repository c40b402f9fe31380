import { screen } from '@testing-library/react-native';

import { createMemoryApi } from '../../../../dev/memoryApi/createMemoryApi';
import { buildPractice } from '../../../../dev/memoryApi/factories';
import { renderApp } from '../../../../dev/testing/renderApp';

test('an old and a new pregnancy at one practice are told apart without labels', async () => {
  const api = createMemoryApi();
  const account = api.addAccount();
  const fields = { practice: buildPractice(), label: '' };
  api.addDossier(account, {
    ...fields,
    startDate: '2022-01-10',
    archivedAt: '2022-11-01T10:00:00Z',
  });
  api.addDossier(account, { ...fields, startDate: '2024-10-25' });

  await renderApp({ api, account });

  expect(
    await screen.findByRole('button', { name: 'De Linde, Care ended on 1 November 2022' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'De Linde, Due 1 August 2025' })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { createClientFixture, renderApp } from '../dev/testing/renderApp';

test('smoke', async () => {
  await renderApp(createClientFixture());
  await screen.findAllByText(/De Linde/);
});

import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

it('changes the language before sign-in', async () => {
  const { user } = await renderApp();
  await pressButton('Language: English');

  await user.press(await screen.findByRole('radio', { name: 'Nederlands' }));

  expect(await screen.findByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
});

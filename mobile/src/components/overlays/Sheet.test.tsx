import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['a long drag closes the sheet', { translationY: 200, velocityY: 0 }, 0],
  ['a short flick closes the sheet', { translationY: 30, velocityY: 1500 }, 0],
  ['a short drag leaves the sheet open', { translationY: 30, velocityY: 0 }, 10],
])('%s', async (_name, release, expectedOptionCount) => {
  await renderApp();
  await pressButton('Language: English');

  await act(async () => {
    const pan = createGestureController('sheet-pan');
    pan.begin();
    pan.activate({ translationY: 0 });
    pan.end(release);
  });

  expect(screen.queryAllByRole('radio')).toHaveLength(expectedOptionCount);
});

import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from '../NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('it shows the local file and reports its pages', async () => {
  const onPageChange = jest.fn();
  const props = { accessibilityLabel: 'Card', onPageChange, onError: jest.fn() };
  await render(<NativePdfView uri="file:///card.pdf" {...props} />);
  const [pdfProps] = jest.mocked(Pdf).mock.lastCall;

  pdfProps.onLoadComplete(3);
  pdfProps.onPageChanged(2, 3);

  expect(pdfProps.source).toEqual({ uri: 'file:///card.pdf' });
  expect(onPageChange.mock.calls).toEqual([
    [1, 3],
    [2, 3],
  ]);
});

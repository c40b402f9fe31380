import { shareAsync } from 'expo-sharing';

import { Directory, File, Paths } from '../../../../dev/testing/nodeFileSystem';
import { sharingGateway } from '../sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/testing/nodeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const source = new File(Paths.cache, 'Card.pdf');
const file = {
  uri: source.uri,
  fileName: 'Card.pdf',
  mimeType: 'application/pdf',
  typeIdentifier: 'com.adobe.pdf',
};

test('the share sheet gets the type for both platforms', async () => {
  await sharingGateway.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});

test('saving does not overwrite a file of the same name', async () => {
  await source.write('new');
  await Paths.document.createFile('card.pdf').write('old');
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);

  expect(await sharingGateway.saveFile(file)).toBe(true);

  expect(String(await new File(Paths.document, 'card.pdf').bytes())).toBe('old');
  expect(String(await new File(Paths.document, 'Card (2).pdf').bytes())).toBe('new');
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s is a cancellation and no failure',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await sharingGateway.saveFile(file)).toBe(false);
  },
);

test('any other error of the picker rejects', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(sharingGateway.saveFile(file)).rejects.toThrow('No activity');
});

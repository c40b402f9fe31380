import { Directory, File, Paths } from '../../../../dev/testing/nodeFileSystem';
import { createFilesGateway, DOWNLOAD_IDLE_TIMEOUT_MS } from '../files';

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/testing/nodeFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-name' }));

const { signal } = new AbortController();
const request = { url: 'https://files.kiem.example/key', fileName: 'key.pdf', signal };

afterEach(() => jest.useRealTimers());

function waitForAbort(_url, _file, options) {
  return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
}

test('a complete download is listed under its name', async () => {
  File.downloadFileAsync.mockImplementation((_url, file) => file.write('content'));
  const { media } = createFilesGateway();

  const uri = await media.downloadFile(request);

  expect(media.listFiles()).toEqual([{ fileName: 'key.pdf', uri }]);
  expect(String(await new File(uri).bytes())).toBe('content');
});

test('an interrupted download leaves no file', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    await file.write('half');
    throw new Error('unexpected end of stream');
  });
  const { media } = createFilesGateway();

  await expect(media.downloadFile(request)).rejects.toMatchObject({ status: null });

  expect(media.listFiles()).toEqual([]);
  expect(new Directory(Paths.cache, 'media', 'partial').list()).toEqual([]);
});

test('a download that the end of the process interrupted is removed at launch', () => {
  const partialDirectory = new Directory(Paths.cache, 'media', 'partial');
  partialDirectory.create();
  const partialFile = partialDirectory.createFile('half');

  createFilesGateway();

  expect(partialFile.exists).toBe(false);
});

test.each(['response has status 403', 'response has status: 403'])(
  'the status is read from "%s"',
  async (message) => {
    File.downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${message}`));

    const download = createFilesGateway().media.downloadFile(request);

    await expect(download).rejects.toMatchObject({ status: 403 });
  },
);

test('a download times out only when no data arrives', async () => {
  jest.useFakeTimers();
  File.downloadFileAsync.mockImplementation(waitForAbort);
  const download = createFilesGateway().media.downloadFile(request);
  const options = File.downloadFileAsync.mock.lastCall[2];

  jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
  options.onProgress();
  jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
  expect(options.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);

  await expect(download).rejects.toMatchObject({ status: null });
});

test("the request's signal stops the download", async () => {
  File.downloadFileAsync.mockImplementation(waitForAbort);
  const controller = new AbortController();
  const { media } = createFilesGateway();
  const download = media.downloadFile({ ...request, signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toMatchObject({ status: null });
});

test('erasing one directory keeps the other', async () => {
  File.downloadFileAsync.mockImplementation((_url, file) => file.write('content'));
  const files = createFilesGateway();
  const uri = await files.exports.copyFile(await files.media.downloadFile(request), 'Card.pdf');

  files.media.erase();

  expect(files.media.listFiles()).toEqual([]);
  expect(files.exports.listFiles()).toEqual([{ fileName: 'Card.pdf', uri }]);
});

import { UPLOAD_MAX_BYTES } from '@kiem/common/limits';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ApiError } from '@/api/errors';
import { createUploadQueue, MAX_CONCURRENT_UPLOADS } from './uploadQueue';

function startQueue(fileCount, byteCount = 1) {
  const requests = [];
  const queue = createUploadQueue(
    (request) => new Promise((resolve, reject) => requests.push({ ...request, resolve, reject })),
  );
  const content = new Uint8Array(byteCount);
  queue.addFiles(
    Array.from({ length: fileCount }, (_, index) => new File([content], `${index}.jpg`)),
  );
  return { queue, requests, getStates: () => queue.getUploads().map(({ state }) => state) };
}

test('limits the number of concurrent requests and sends files in order', () => {
  const { requests } = startQueue(MAX_CONCURRENT_UPLOADS + 1);
  expect(requests.map(({ file }) => file.name)).toEqual(['0.jpg', '1.jpg', '2.jpg']);
});

test('a failed upload does not stop the others', async () => {
  const { requests, getStates } = startQueue(4);
  requests[0].reject(new ApiError('network_error'));
  requests[1].resolve();
  await setImmediate();
  expect(getStates()).toMatchObject([
    { status: 'failed', errorCode: 'network_error' },
    { status: 'done' },
    { status: 'uploading' },
    { status: 'uploading' },
  ]);
});

test('a retry sends the id of the first attempt', async () => {
  const { queue, requests } = startQueue(1);
  requests[0].reject(new ApiError('network_error'));
  await setImmediate();
  queue.retryUpload(queue.getUploads()[0]);
  expect(requests[1].id).toBe(requests[0].id);
});

test('an oversized file fails without a request', () => {
  const { requests, getStates } = startQueue(1, UPLOAD_MAX_BYTES + 1);
  expect(getStates()).toEqual([{ status: 'failed', errorCode: 'file_too_large' }]);
  expect(requests).toEqual([]);
});

test('reports progress', () => {
  const { requests, getStates } = startQueue(1);
  requests[0].onProgress(0.4);
  expect(getStates()).toMatchObject([{ status: 'uploading', progress: 0.4 }]);
});

test('ignores a progress event after the response', async () => {
  const { requests, getStates } = startQueue(1);
  requests[0].resolve();
  await setImmediate();
  requests[0].onProgress(1);
  expect(getStates()).toEqual([{ status: 'done' }]);
});

test('removing all uploads aborts active requests and starts no queued one', () => {
  const { queue, requests } = startQueue(MAX_CONCURRENT_UPLOADS + 1);
  queue.removeUploads(queue.getUploads());
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true, true]);
});

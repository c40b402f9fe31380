import { AxiosError } from 'axios';

import { createFakeNetwork } from '../../dev/fakes/network';
import { createMemoryApi } from '../../dev/memoryApi/createMemoryApi';
import { createHttpClient } from './httpClient';

function createFixture() {
  const api = createMemoryApi();
  const network = createFakeNetwork(api.backend);
  return { api, network, client: createHttpClient(network.gateway) };
}

test('a refusal carries its code and field errors', async () => {
  const { api, client } = createFixture();
  api.failRequests('POST', 422, 'validation_failed', { email: 'invalid_email' });

  await expect(client.post('/auth/forgot')).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fields: { email: 'invalid_email' },
  });
});

test('a rate limit carries Retry-After', async () => {
  const { api, client } = createFixture();
  api.failRequests('POST', 429, 'rate_limited');

  await expect(client.post('/auth/login')).rejects.toMatchObject({ retryAfterSeconds: 60 });
});

test('a request without a network rejects as offline', async () => {
  const { network, client } = createFixture();
  network.setOffline(true);

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'offline', status: null });
});

test('a request that gets no response in 15 seconds rejects as timeout', async () => {
  const { api, client } = createFixture();
  api.interceptRequests('GET', () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT)));

  expect(client.defaults.timeout).toBe(15_000);
  await expect(client.get('/me')).rejects.toMatchObject({ code: 'timeout' });
});

test("a proxy's own 401 page is not taken for an ended session", async () => {
  const { api, client } = createFixture();
  const response = { status: 401, data: '<html>', headers: {} };
  api.interceptRequests('GET', () => Promise.reject(Object.assign(new AxiosError(), { response })));

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
});

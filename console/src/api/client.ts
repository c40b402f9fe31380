import type { Schema } from '@kiem/common/api';
import axios, { isAxiosError } from 'axios';
import {
  endSession,
  getAccessToken,
  setAccessToken,
  waitForActiveSession,
} from '@/session/sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;

/** For routes that take no access token. */
export const publicApi = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Sends the access token. After a 401 it renews the session and repeats the request once. */
export const api = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function isUnauthenticated(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

export function createAuthorizationHeader(accessToken: string | null): string {
  return `Bearer ${accessToken ?? ''}`;
}

/** The refresh cookie rotates, so all tabs use it one at a time. */
export async function requestAccessToken(): Promise<string> {
  const response = await navigator.locks.request('kiem-refresh', () =>
    publicApi.post<Schema<'TokenResponse'>>('/auth/refresh', {}),
  );
  return response.data.accessToken;
}

async function renewSession(): Promise<void> {
  try {
    setAccessToken(await requestAccessToken());
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    endSession('expired');
  }
}

let pendingRenewal: Promise<void> | undefined;

api.interceptors.request.use(async (config) => {
  await waitForActiveSession();
  config.headers.Authorization = createAuthorizationHeader(getAccessToken());
  return config;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError(error) || !error.config || !isUnauthenticated(error)) throw error;

  const { config } = error;
  if (config.headers.Authorization === createAuthorizationHeader(getAccessToken())) {
    pendingRenewal ??= renewSession().finally(() => (pendingRenewal = undefined));
    await pendingRenewal;
  }
  await waitForActiveSession();
  config.headers.Authorization = createAuthorizationHeader(getAccessToken());
  return publicApi.request(config);
});

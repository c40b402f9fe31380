import type { paths } from '@kiem/common/api';
import createClient from 'openapi-fetch';
import {
  endSession,
  getAccessToken,
  setAccessToken,
  waitForActiveSession,
} from '@/session/sessionStore';
import { ApiError, getErrorCode, readApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

async function fetchOrThrow(request: Request, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Response> {
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
  const response = await fetch(request, { signal }).catch(() => {
    throw new ApiError('network_error');
  });
  if (!response.ok) throw await readApiError(response);
  return response;
}

/** For routes that take no access token. Every failure throws an `ApiError`. */
export const publicApi = createClient<paths>({ fetch: (request) => fetchOrThrow(request) });

/** Like `publicApi`, with the session's access token. */
export const api = createClient<paths>({ fetch: (request) => fetchAuthenticated(request) });

export async function getBody<Body>(result: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await result;
  if (data === undefined) throw new Error('Expected a response body, but the response was empty');
  return data;
}

export function isUnauthenticated(error: unknown): boolean {
  return getErrorCode(error) === 'unauthenticated';
}

export function createAuthorizationHeader(accessToken: string | null): string {
  return `Bearer ${accessToken ?? ''}`;
}

/** The refresh cookie rotates, so all tabs use it one at a time. */
export async function requestAccessToken(): Promise<string> {
  const { accessToken } = await navigator.locks.request('kiem-refresh', () =>
    getBody(publicApi.POST('/auth/refresh', { body: {} })),
  );
  return accessToken;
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

/** Calls `send` with the Authorization header; after a 401, once more with a renewed session. */
export async function sendAuthenticated<Result>(
  send: (authorization: string) => Promise<Result>,
): Promise<Result> {
  await waitForActiveSession();
  const accessToken = getAccessToken();
  try {
    return await send(createAuthorizationHeader(accessToken));
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
  }

  // A concurrent request may have renewed or ended the session already.
  if (accessToken === getAccessToken()) {
    pendingRenewal ??= renewSession().finally(() => (pendingRenewal = undefined));
    await pendingRenewal;
  }
  await waitForActiveSession();
  return send(createAuthorizationHeader(getAccessToken()));
}

export function fetchAuthenticated(request: Request, timeoutMs?: number): Promise<Response> {
  return sendAuthenticated((authorization) => {
    const attempt = request.clone();
    attempt.headers.set('Authorization', authorization);
    return fetchOrThrow(attempt, timeoutMs);
  });
}

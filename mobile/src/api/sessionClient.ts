import type { AxiosRequestConfig } from 'axios';

import type { NetworkGateway } from '../gateways/network';
import { getErrorCode } from './ApiError';
import { refreshTokens, type Tokens } from './auth';
import { createHttpClient } from './httpClient';

interface SessionHandlers {
  saveTokens(tokens: Tokens): Promise<void>;
  /** Called when the server no longer accepts the session. */
  onExpire(): void;
}

/**
 * The API as one signed-in session. Closing it aborts its requests, so that a slow response can
 * never reach the next user of the phone.
 */
export interface SessionClient {
  signal: AbortSignal;
  getTokens(): Tokens;
  /** Runs `send`, and once more with a refreshed token when it rejects as `unauthenticated`. */
  runAuthorized<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result>;
  /** Sends an authorized request and returns the response body. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  close(): void;
}

export function createSessionClient(
  network: NetworkGateway,
  initialTokens: Tokens,
  handlers: SessionHandlers,
): SessionClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  const httpClient = createHttpClient(network, signal);
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(): Promise<void> {
    const nextTokens = await refreshTokens(httpClient, tokens.refreshToken);
    // Saved before first use: after that the server treats the previous token as stolen.
    await handlers.saveTokens(nextTokens);
    tokens = nextTokens;
  }

  async function replaceTokens(rejectedTokens: Tokens): Promise<void> {
    if (tokens !== rejectedTokens) return;
    pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  const getHeaders = () => ({ Authorization: `Bearer ${tokens.accessToken}` });

  const runAuthorized: SessionClient['runAuthorized'] = async (send) => {
    const sentTokens = tokens;
    try {
      return await send(getHeaders());
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
    }
    try {
      await replaceTokens(sentTokens);
      return await send(getHeaders());
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated' && !signal.aborted) handlers.onExpire();
      throw error;
    }
  };

  return {
    signal,
    getTokens: () => tokens,
    runAuthorized,
    request: <Body>(config: AxiosRequestConfig) =>
      runAuthorized(async (headers) => (await httpClient<Body>({ ...config, headers })).data),
    close: () => abortController.abort(),
  };
}

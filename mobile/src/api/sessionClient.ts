import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { NetworkGateway } from '../gateways/network';
import { getErrorCode } from './ApiError';
import { refreshTokens, type Tokens } from './auth';
import { createAxiosInstance, createHttpClient, toApiError } from './httpClient';

interface SessionHandlers {
  saveTokens(tokens: Tokens): Promise<void>;
  /** Called when the server no longer accepts the session. */
  onExpire(): void;
}

/** Sends a request with `authorization` as its Authorization header. Rejects with ApiError. */
type SendRequest<Result> = (authorization: string) => Promise<Result>;

/**
 * The API as one signed-in session. Closing it aborts its requests, so that a slow response can
 * never reach the next user of the phone.
 */
export interface SessionClient {
  /** Adds the access token, and after a 401 repeats the request once with a refreshed one. */
  httpClient: AxiosInstance;
  signal: AbortSignal;
  getTokens(): Tokens;
  /** Sends a request through `httpClient` and returns the response body. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** Gives the same token handling to a request that axios does not send: a file download. */
  runAuthorized<Result>(send: SendRequest<Result>): Promise<Result>;
  close(): void;
}

export function createSessionClient(
  network: NetworkGateway,
  initialTokens: Tokens,
  handlers: SessionHandlers,
): SessionClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  // Sends the refresh and the repeated request, neither of which may start another refresh.
  const plainClient = createHttpClient(network, signal);
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  const getAuthorization = () => `Bearer ${tokens.accessToken}`;

  async function rotateTokens(): Promise<void> {
    const nextTokens = await refreshTokens(plainClient, tokens.refreshToken);
    // Saved before first use: after that the server treats the previous token as stolen.
    await handlers.saveTokens(nextTokens);
    tokens = nextTokens;
  }

  /** Rethrows `error` unless it is a 401, which it answers with one refresh and one `send`. */
  async function retryAfterRefresh<Result>(
    error: unknown,
    sentAuthorization: unknown,
    send: SendRequest<Result>,
  ): Promise<Result> {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    try {
      // A concurrent request may have replaced the rejected token already.
      if (sentAuthorization === getAuthorization()) {
        pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return await send(getAuthorization());
    } catch (retryError) {
      if (getErrorCode(retryError) === 'unauthenticated' && !signal.aborted) handlers.onExpire();
      throw retryError;
    }
  }

  const httpClient = createAxiosInstance(network, signal);
  httpClient.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  httpClient.interceptors.response.use(null, (error: unknown) => {
    if (!axios.isAxiosError(error)) throw error;
    const { config } = error;
    return retryAfterRefresh(toApiError(error), config?.headers.Authorization, (authorization) =>
      plainClient({ ...config, headers: config?.headers.concat({ Authorization: authorization }) }),
    );
  });

  return {
    httpClient,
    signal,
    getTokens: () => tokens,
    request: async <Body>(config: AxiosRequestConfig) => (await httpClient<Body>(config)).data,
    runAuthorized(send) {
      const authorization = getAuthorization();
      return send(authorization).catch((error: unknown) =>
        retryAfterRefresh(error, authorization, send),
      );
    },
    close: () => abortController.abort(),
  };
}

import type { AxiosInstance } from 'axios';

import type { Schema } from '@kiem/common/api';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Returns the tokens of a response that starts a session, and null for any other. */
export function extractTokens(response: Record<keyof Tokens, string | null>): Tokens | null {
  const { accessToken, refreshToken } = response;
  return accessToken && refreshToken ? { accessToken, refreshToken } : null;
}

export async function logIn(client: AxiosInstance, email: string, password: string) {
  return (await client.post<Schema<'LoginResponse'>>('/auth/login', { email, password })).data;
}

export async function verifySecondFactor(
  client: AxiosInstance,
  challengeToken: string,
  code: string,
) {
  const body = { challengeToken, code };
  return (await client.post<Schema<'LoginResponse'>>('/auth/second-factor', body)).data;
}

export async function resendSecondFactor(
  client: AxiosInstance,
  challengeToken: string,
  channel: Schema<'InvitationChannel'>,
) {
  const path = '/auth/second-factor/resend';
  const body = { challengeToken, channel };
  return (await client.post<Schema<'SecondFactorChallenge'>>(path, body)).data;
}

export async function refreshTokens(client: AxiosInstance, refreshToken: string): Promise<Tokens> {
  const { data } = await client.post<Schema<'TokenResponse'>>('/auth/refresh', { refreshToken });
  const tokens = extractTokens(data);
  if (!tokens) throw new Error('The response of POST /auth/refresh lacks a token');
  return tokens;
}

export async function logOut(client: AxiosInstance, refreshToken: string): Promise<void> {
  await client.post('/auth/logout', { refreshToken });
}

export async function requestPasswordReset(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/forgot', { email });
}

import type { Schema } from '@kiem/common/api';
import { createAuthorizationHeader, publicApi } from './client';

export async function logIn(credentials: { email: string; password: string }) {
  const body: Schema<'LoginRequest'> = { ...credentials, audience: 'console' };
  return (await publicApi.post<Schema<'LoginResponse'>>('/auth/login', body)).data;
}

export async function logOut(): Promise<void> {
  await publicApi.post('/auth/logout', {});
}

export async function requestPasswordReset(email: string): Promise<void> {
  await publicApi.post('/auth/forgot', { email });
}

export async function fetchUser(accessToken: string) {
  const headers = { Authorization: createAuthorizationHeader(accessToken) };
  return (await publicApi.get<Schema<'Me'>>('/me', { headers })).data;
}

import { createAuthorizationHeader, getBody, publicApi } from './client';

export function logIn(credentials: { email: string; password: string }) {
  return getBody(publicApi.POST('/auth/login', { body: { ...credentials, audience: 'console' } }));
}

export async function logOut(): Promise<void> {
  await publicApi.POST('/auth/logout', { body: {} });
}

export async function requestPasswordReset(email: string): Promise<void> {
  await publicApi.POST('/auth/forgot', { body: { email } });
}

export function fetchUser(accessToken: string) {
  const headers = { Authorization: createAuthorizationHeader(accessToken) };
  return getBody(publicApi.GET('/me', { headers }));
}

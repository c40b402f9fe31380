import type { Schema } from '@kiem/common/api';
import { queryOptions } from '@tanstack/react-query';
import { api, getBody, publicApi } from './client';
import { createApiQuery } from './queryClient';

export type LoginResponse = Schema<'LoginResponse'>;
export type Challenge = Schema<'SecondFactorChallenge'>;

export function verifySecondFactor({ challengeToken }: Challenge, code: string) {
  return getBody(publicApi.POST('/auth/second-factor', { body: { challengeToken, code } }));
}

export function resendSignInCode({ challengeToken }: Challenge, channel: 'email' | 'sms') {
  const body = { challengeToken, channel };
  return getBody(publicApi.POST('/auth/second-factor/resend', { body }));
}

export function getStaffInviteQuery(token: string) {
  return queryOptions({
    ...createApiQuery(['staffInvite', token], (signal) =>
      publicApi.POST('/staff-invites/preview', { body: { token }, signal }),
    ),
    // Accepting spends the token, and a refetch would then fail during the second sign-in step.
    staleTime: 'static',
  });
}

export function acceptStaffInviteAsNewUser(body: Schema<'AcceptStaffInviteRequest'>) {
  return getBody(publicApi.POST('/staff-invites/accept', { body }));
}

export function acceptStaffInviteAsCurrentUser(token: string, name: string) {
  return getBody(api.POST('/staff-invites/accept', { body: { token, name } }));
}

export function getAppLinksQuery() {
  return createApiQuery(['appLinks'], (signal) => publicApi.GET('/app-links', { signal }));
}

export async function changePassword(body: { currentPassword: string; newPassword: string }) {
  await api.POST('/me/password', { body });
}

export async function setAccountLanguage(language: Schema<'Language'>): Promise<void> {
  await api.PUT('/me', { body: { language } });
}

export async function deleteAccount(): Promise<void> {
  await api.DELETE('/me');
}

import type { Schema } from '@kiem/common/api';
import { queryOptions } from '@tanstack/react-query';
import { api, publicApi } from './client';
import { createApiQuery } from './queryClient';

export type LoginResponse = Schema<'LoginResponse'>;
export type Challenge = Schema<'SecondFactorChallenge'>;

export async function verifySecondFactor({ challengeToken }: Challenge, code: string) {
  return (await publicApi.post<LoginResponse>('/auth/second-factor', { challengeToken, code }))
    .data;
}

export async function resendSignInCode({ challengeToken }: Challenge, channel: 'email' | 'sms') {
  const body = { challengeToken, channel };
  return (await publicApi.post<Challenge>('/auth/second-factor/resend', body)).data;
}

export function getStaffInviteQuery(token: string) {
  const path = '/staff-invites/preview';
  return queryOptions({
    queryKey: [path, token],
    queryFn: async () => (await publicApi.post<Schema<'StaffInvitePreview'>>(path, { token })).data,
    // Accepting spends the token, and a refetch would then fail during the second sign-in step.
    staleTime: 'static',
  });
}

export async function acceptStaffInviteAsNewUser(body: Schema<'AcceptStaffInviteRequest'>) {
  return (await publicApi.post<LoginResponse>('/staff-invites/accept', body)).data;
}

export async function acceptStaffInviteAsCurrentUser(token: string, name: string) {
  return (await api.post<LoginResponse>('/staff-invites/accept', { token, name })).data;
}

export function getAppLinksQuery() {
  return createApiQuery<Schema<'AppLinks'>>('/app-links');
}

export async function changePassword(body: { currentPassword: string; newPassword: string }) {
  await api.post('/me/password', body);
}

export async function setAccountLanguage(language: Schema<'Language'>): Promise<void> {
  await api.put('/me', { language });
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/me');
}

import type { AxiosInstance } from 'axios';

import type { Schema } from '@kiem/common/api';

export async function previewInvite(client: AxiosInstance, code: string) {
  return (await client.post<Schema<'InvitePreview'>>('/invites/preview', { code })).data;
}

export async function verifyInviteEmail(
  client: AxiosInstance,
  body: { code: string; email: string; language: Schema<'Language'> },
): Promise<void> {
  await client.post('/invites/verify-email', body);
}

/** A session's `client` links the signed-in account; one without credentials creates an account. */
export async function acceptInvite(client: AxiosInstance, body: Schema<'AcceptInviteRequest'>) {
  return (await client.post<Schema<'AcceptInviteResponse'>>('/invites/accept', body)).data;
}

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

/** With authorization `headers` it links the signed-in account; without, it creates one. */
export async function acceptInvite(
  client: AxiosInstance,
  body: Schema<'AcceptInviteRequest'>,
  headers: Record<string, string> = {},
) {
  const path = '/invites/accept';
  return (await client.post<Schema<'AcceptInviteResponse'>>(path, body, { headers })).data;
}
